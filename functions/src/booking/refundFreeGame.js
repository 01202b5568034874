import { getPointsByUserId, writeLedgerEntry } from '../loyalty/loyaltyLedger.js';

/** Returns the points of a free game to `bookedById`. It reads, then writes. */
export async function refundFreeGame({ db, transaction }, { booking, now }) {
  const { id: matchId, bookedById: userId, complexId, pointsSpent } = booking;
  const [revocation, pointsByUserId] = await Promise.all([
    transaction.get(db.doc(`revokedAccounts/${userId}`)),
    getPointsByUserId({ db, transaction }, { userIds: [userId], complexId }),
  ]);
  // A refund would recreate the loyalty records of a deleted account.
  if (revocation.get('reason') === 'deleted') {
    return;
  }
  writeLedgerEntry(
    { db, transaction },
    {
      userId,
      complexId,
      matchId,
      reason: 'refund',
      delta: pointsSpent,
      previousPoints: pointsByUserId[userId],
      now,
    },
  );
}
