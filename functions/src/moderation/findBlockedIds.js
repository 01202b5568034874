/** Returns those of `otherIds` who block `userId` or whom `userId` blocks. */
export async function findBlockedIds({ db, transaction }, userId, otherIds) {
  if (otherIds.length === 0) {
    return [];
  }
  const references = otherIds.flatMap(otherId => [
    db.doc(`blocks/${userId}_${otherId}`),
    db.doc(`blocks/${otherId}_${userId}`),
  ]);
  const snapshots = await transaction.getAll(...references);
  return otherIds.filter(
    (_, index) => snapshots[2 * index].exists || snapshots[2 * index + 1].exists,
  );
}
