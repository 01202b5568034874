import { getFreeGameCount, getPointsEarnedPerMatch } from '../domain/index.js';
import { getPointsByUserId, writeLedgerEntry } from './loyaltyLedger.js';

/**
 * Credits the points of `matchId` to `userIds`, and returns the ids of those who reach a further
 * free game. It reads, then writes: call it between the transaction's other reads and writes.
 */
export async function creditMatchPoints(scope, { matchId, complex, userIds, now }) {
  const delta = getPointsEarnedPerMatch(complex);
  if (delta === 0) {
    return [];
  }
  const complexId = complex.id;
  const pointsByUserId = await getPointsByUserId(scope, { userIds, complexId });
  for (const userId of userIds) {
    writeLedgerEntry(scope, {
      userId,
      complexId,
      matchId,
      reason: 'match',
      delta,
      previousPoints: pointsByUserId[userId],
      now,
    });
  }
  return userIds.filter(
    userId =>
      getFreeGameCount(complex, pointsByUserId[userId] + delta) >
      getFreeGameCount(complex, pointsByUserId[userId]),
  );
}
