import { getFirestore } from 'firebase-admin/firestore';
import { parseSnapshot } from '../../functions/src/core/documents.js';

/** Reads a document with admin rights. Times are epoch milliseconds; an absent document is null. */
export async function readDocument(path) {
  return parseSnapshot(await getFirestore().doc(path).get());
}

/** Reads the documents of a collection whose fields equal `filters`. */
export async function readCollection(path, filters = {}) {
  const query = Object.entries(filters).reduce(
    (filteredQuery, [field, value]) => filteredQuery.where(field, '==', value),
    getFirestore().collection(path),
  );
  return (await query.get()).docs.map(parseSnapshot);
}

export async function updateDocument(path, fields) {
  await getFirestore().doc(path).update(fields);
}
