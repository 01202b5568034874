import { findExistingUserIds } from '../lifecycle/findExistingUserIds.js';
import { getPointsByUserId, writeLedgerEntry } from '../loyalty/loyaltyLedger.js';

/** Returns the points of a free game to `bookedById`. It reads, then writes. */
export async function refundFreeGame(scope, { booking, now }) {
  const { id: matchId, bookedById: userId, complexId, pointsSpent } = booking;
  const [existingUserIds, pointsByUserId] = await Promise.all([
    findExistingUserIds(scope, [userId]),
    getPointsByUserId(scope, { userIds: [userId], complexId }),
  ]);
  // A refund would recreate the loyalty records of a deleted account.
  if (existingUserIds.length === 0) {
    return;
  }
  writeLedgerEntry(scope, {
    userId,
    complexId,
    matchId,
    reason: 'refund',
    delta: pointsSpent,
    previousPoints: pointsByUserId[userId],
    now,
  });
}
