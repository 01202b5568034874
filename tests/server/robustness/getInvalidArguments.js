const MISSING_VALUES = [undefined, null];
const PATH_LIKE_VALUES = ['a/b', 'a/b/c', '/', '.', '..', '../profiles/a', '__name__', ''];
const ID_FIELD_PATTERN = /Ids?$|^code$/;

const INVALID_VALUES_BY_TYPE = {
  string: [42, true, {}, { toString: 1 }, ['text'], 'x'.repeat(200_000)],
  number: ['10', true, {}, [10], 1e300, -1e300],
  boolean: ['true', 1, {}, [true]],
  array: ['text', '[]', 42, true, {}, { length: 1 }],
  object: ['text', 42, true, []],
};

/** Returns values that differ from `validValue` by one fault, at any depth. */
function getInvalidValues(field, validValue) {
  if (Array.isArray(validValue)) {
    const [element] = validValue;
    const invalidElements = [null, ...getInvalidValues(field, element)];
    const oversizedArray = Array(1000).fill(element);
    return [
      ...INVALID_VALUES_BY_TYPE.array,
      oversizedArray,
      ...invalidElements.map(item => [item]),
    ];
  }
  if (typeof validValue === 'object') {
    const invalidObjects = getInvalidArguments({ required: validValue }).map(({ data }) => data);
    return [...INVALID_VALUES_BY_TYPE.object, ...invalidObjects];
  }
  const pathLikeValues = ID_FIELD_PATTERN.test(field) ? PATH_LIKE_VALUES : [];
  return [...INVALID_VALUES_BY_TYPE[typeof validValue], ...pathLikeValues];
}

/** Returns `{ field, data }` for each way to make one argument missing, mistyped, oversized or path-like. */
export function getInvalidArguments({ required = {}, optional = {} }) {
  const validData = { ...required, ...optional };
  return Object.entries(validData).flatMap(([field, validValue]) =>
    [...(field in required ? MISSING_VALUES : []), ...getInvalidValues(field, validValue)].map(
      value => ({ field, data: { ...validData, [field]: value } }),
    ),
  );
}
