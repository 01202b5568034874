/**
 * Returns those of `userIds` whose account exists. A deletion revokes the account before it removes
 * the profile, so reading both keeps a transaction from writing for a half-deleted account.
 */
export async function findExistingUserIds({ db, transaction }, userIds) {
  if (userIds.length === 0) {
    return [];
  }
  const snapshots = await transaction.getAll(
    ...userIds.map(userId => db.doc(`profiles/${userId}`)),
    ...userIds.map(userId => db.doc(`revokedAccounts/${userId}`)),
  );
  const revocations = snapshots.slice(userIds.length);
  return userIds.filter(
    (_, index) => snapshots[index].exists && revocations[index].get('reason') !== 'deleted',
  );
}
