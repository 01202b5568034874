/** Returns a Map from `getKey(item)` to the items with that key. */
export function groupBy(items, getKey) {
  const itemsByKey = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!itemsByKey.has(key)) {
      itemsByKey.set(key, []);
    }
    itemsByKey.get(key).push(item);
  }
  return itemsByKey;
}

export function mapValuesById(documents, getValue) {
  return new Map(documents.map(document => [document.id, getValue(document)]));
}

export function countOccurrences(keys) {
  return new Map([...groupBy(keys, key => key)].map(([key, group]) => [key, group.length]));
}

/** Describes each key whose value differs between two Maps. An absent key counts as 0. */
export function findDifferences(fieldName, actualByKey, expectedByKey) {
  const keys = new Set([...actualByKey.keys(), ...expectedByKey.keys()]);
  return [...keys].flatMap(key => {
    const [actual, expected] = [actualByKey.get(key) ?? 0, expectedByKey.get(key) ?? 0];
    return actual === expected ? [] : `${fieldName} of ${key} is ${actual}, expected ${expected}`;
  });
}
