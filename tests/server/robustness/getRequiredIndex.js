const EQUALITY_MODE_BY_OPERATOR = {
  '==': 'ASCENDING',
  in: 'ASCENDING',
  'array-contains': 'CONTAINS',
  'array-contains-any': 'CONTAINS',
};

function formatIndex({ queryScope, collectionId, fields }) {
  return `${queryScope} ${collectionId}: ${fields.map(({ field, mode }) => `${field} ${mode}`).join(', ')}`;
}

/** Firestore sorts by each `orderBy`, then by the other range fields in the last direction. */
function getSortFields(constraints) {
  const orderedFields = constraints
    .filter(({ name }) => name === 'orderBy')
    .map(({ field, option }) => ({ field, mode: option === 'desc' ? 'DESCENDING' : 'ASCENDING' }));
  const rangeFieldNames = constraints
    .filter(({ name, option }) => name === 'where' && !EQUALITY_MODE_BY_OPERATOR[option])
    .map(({ field }) => field)
    .filter(field => !orderedFields.some(orderedField => orderedField.field === field));
  const mode = orderedFields.at(-1)?.mode ?? 'ASCENDING';
  return [
    ...orderedFields,
    ...[...new Set(rangeFieldNames)].sort().map(field => ({ field, mode })),
  ];
}

/**
 * Describes the index that a result of `findQueries` needs, with its equality fields in the order of
 * the code. Returns null when Firestore's automatic single-field indexes serve the query.
 */
export function getRequiredIndex({ queryScope, collectionId, constraints }) {
  const sortFields = getSortFields(constraints);
  const equalityFields = constraints
    .filter(({ name, option }) => name === 'where' && EQUALITY_MODE_BY_OPERATOR[option])
    .map(({ field, option }) => ({ field, mode: EQUALITY_MODE_BY_OPERATOR[option] }));
  const fields = [...equalityFields, ...sortFields];
  const isAutomatic =
    queryScope === 'COLLECTION' && (sortFields.length === 0 || fields.length === 1);
  return isAutomatic ? null : formatIndex({ queryScope, collectionId, fields });
}

/** Describes the indexes of firestore.indexes.json in the form that `getRequiredIndex` returns. */
export function getDeclaredIndexes({ indexes, fieldOverrides }) {
  const singleFieldIndexes = fieldOverrides.flatMap(({ collectionGroup, fieldPath, ...override }) =>
    override.indexes
      .filter(({ queryScope }) => queryScope === 'COLLECTION_GROUP')
      .map(({ queryScope, ...mode }) => ({
        collectionGroup,
        queryScope,
        fields: [{ fieldPath, ...mode }],
      })),
  );
  return [...indexes, ...singleFieldIndexes].map(({ collectionGroup, queryScope, fields }) =>
    formatIndex({
      queryScope,
      collectionId: collectionGroup,
      fields: fields.map(field => ({
        field: field.fieldPath,
        mode: field.order ?? field.arrayConfig,
      })),
    }),
  );
}
