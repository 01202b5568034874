import { normalizeSearchText } from '@five-side/functions/domain';

function getSortKey(name) {
  return normalizeSearchText(name).replace(/\d+/g, digits => digits.padStart(8, '0'));
}

/** Ignores case and accents, and compares numbers by value: "Pitch 2" precedes "Pitch 10". */
export function sortByName(items) {
  return items
    .map(item => ({ item, key: getSortKey(item.name) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ item }) => item);
}
