/** Reads each distinct id of a collection once. `ids` must not be empty. */
export function getAllById({ db, transaction }, collectionName, ids) {
  return transaction.getAll(...[...new Set(ids)].map(id => db.collection(collectionName).doc(id)));
}
