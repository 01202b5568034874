// The emulator serves any query, and production refuses one that has no index.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import indexConfig from '../../../firestore.indexes.json';
import { findQueries } from './findQueries.js';
import { getDeclaredIndexes, getRequiredIndex } from './getRequiredIndex.js';

function readSources(directories) {
  const paths = directories.flatMap(directory =>
    readdirSync(directory, { recursive: true }).map(name => join(directory, name)),
  );
  return Object.fromEntries(
    paths
      .filter(path => path.endsWith('.js') && !path.endsWith('.test.js'))
      .map(path => [path, readFileSync(path, 'utf8')]),
  );
}

describe('the queries of the app, functions and scripts', () => {
  const { queries, unresolvedLocations } = findQueries(
    readSources(['src', 'functions/src', 'scripts']),
  );
  const declaredIndexes = getDeclaredIndexes(indexConfig);

  it('can all be traced to a collection', () => {
    expect(unresolvedLocations).toEqual([]);
  });

  it('have every index that they need in firestore.indexes.json', () => {
    const missingIndexes = queries
      .map(query => ({ location: query.location, index: getRequiredIndex(query) }))
      .filter(({ index }) => index && !declaredIndexes.includes(index));
    expect(missingIndexes).toEqual([]);
  });

  it('constrain no field that firestore.indexes.json exempts from indexing', () => {
    const exemptFields = indexConfig.fieldOverrides
      .filter(({ indexes }) => indexes.length === 0)
      .map(({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`);
    const constrainedFields = queries.flatMap(({ collectionId, constraints }) =>
      constraints.map(({ field }) => `${collectionId}.${field?.split('.')[0]}`),
    );
    expect(constrainedFields.filter(field => exemptFields.includes(field))).toEqual([]);
  });

  it('use every index in firestore.indexes.json', () => {
    const requiredIndexes = queries.map(getRequiredIndex);
    expect(declaredIndexes.filter(index => !requiredIndexes.includes(index))).toEqual([]);
  });
});

describe('index derivation', () => {
  it.each([
    ["db.collection('a').where('x', '==', 1).where('y', 'in', [])", null],
    ["db.collection('a').where('x', '>', 1).where('x', '<', 2).orderBy('x', 'desc')", null],
    [
      "db.collection('a').where('x', '>', 1).where('y', '==', 1)",
      'COLLECTION a: y ASCENDING, x ASCENDING',
    ],
    [
      "query(collection(db, 'a', id, 'b'), where('x', 'array-contains', 1), orderBy('y', 'desc'))",
      'COLLECTION b: x CONTAINS, y DESCENDING',
    ],
    [
      "function getBase() { return db.collection(`a/${id}/b`).orderBy('y'); } getBase().where('x', '==', 1)",
      'COLLECTION b: x ASCENDING, y ASCENDING',
    ],
    ["db.collectionGroup('a').where('x', '==', 1).get()", 'COLLECTION_GROUP a: x ASCENDING'],
  ])('derives from %s the index %s', (code, expectedIndex) => {
    const { queries } = findQueries({ 'sample.js': code });
    expect(getRequiredIndex(queries.at(-1))).toBe(expectedIndex);
  });

  it('reports a constraint on a query that it cannot trace', () => {
    const code = "const sortQuery = base => base.orderBy('x');";
    expect(findQueries({ 'sample.js': code }).unresolvedLocations).toEqual(['sample.js:1']);
  });
});
