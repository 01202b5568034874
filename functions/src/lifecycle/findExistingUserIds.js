import { getSnapshots } from '../core/documents.js';

/**
 * Returns those of `userIds` whose account exists. A deletion revokes the account before it removes
 * the profile, so reading both keeps a transaction from writing for a half-deleted account.
 */
export async function findExistingUserIds(scope, userIds) {
  const snapshots = await getSnapshots(scope, [
    ...userIds.map(userId => `profiles/${userId}`),
    ...userIds.map(userId => `revokedAccounts/${userId}`),
  ]);
  const revocations = snapshots.slice(userIds.length);
  return userIds.filter(
    (_, index) => snapshots[index].exists && revocations[index].get('reason') !== 'deleted',
  );
}
