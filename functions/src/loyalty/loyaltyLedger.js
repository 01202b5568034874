import { getSnapshots } from '../core/documents.js';

/** Returns the current points of each of `userIds` at the complex, keyed by user id. */
export async function getPointsByUserId(scope, { userIds, complexId }) {
  const paths = userIds.map(userId => `loyaltyBalances/${userId}_${complexId}`);
  const snapshots = await getSnapshots(scope, paths);
  return Object.fromEntries(
    snapshots.map((snapshot, index) => [userIds[index], snapshot.get('points') ?? 0]),
  );
}

/**
 * The only writer of points: adds a ledger entry and updates its balance together.
 * `previousPoints` must come from `getPointsByUserId` in the same transaction.
 */
export function writeLedgerEntry(
  { db, transaction },
  { userId, complexId, matchId, reason, delta, previousPoints, now },
) {
  transaction.create(db.doc(`loyaltyLedger/${matchId}_${userId}_${reason}`), {
    userId,
    complexId,
    matchId,
    reason,
    delta,
    createdAt: new Date(now),
  });
  transaction.set(db.doc(`loyaltyBalances/${userId}_${complexId}`), {
    userId,
    complexId,
    points: previousPoints + delta,
  });
}
