import { parseRequiredSnapshot } from '../core/documents.js';
import { createMatchPushes, sendPushes } from '../core/pushes.js';
import { runTransaction } from '../core/runTransaction.js';
import { addCalendarDays, hasStarted, NOTIFICATION_TYPES } from '../domain/index.js';
import { findExistingUserIds } from '../lifecycle/findExistingUserIds.js';
import { regenerateSlots } from '../slots/regenerateSlots.js';
import { releaseSlot } from '../slots/releaseSlot.js';
import { refundFreeGame } from './refundFreeGame.js';
import { revokeMatchCredits } from './revokeMatchCredits.js';

async function writeCancellation({ db, transaction }, { match, cancellationReason, now }) {
  const scope = { db, transaction };
  const snapshots = await transaction.getAll(
    db.doc(`bookings/${match.id}`),
    db.doc(`slots/${match.slotId}`),
    db.doc(`complexes/${match.complexId}`),
    db.doc(`pitches/${match.pitchId}`),
  );
  const [booking, slot, complex, pitch] = snapshots.map(parseRequiredSnapshot);
  const isNoShow = hasStarted(match, now);
  const isPlayed = match.state !== 'upcoming';
  // A deleted account stays in the roster of a played match, and nothing may be written for it.
  const memberIds = isPlayed ? await findExistingUserIds(scope, match.joinedIds) : match.memberIds;

  if (isPlayed) {
    await revokeMatchCredits(scope, { match, userIds: memberIds, now });
  } else if (!isNoShow && booking.pointsSpent > 0) {
    await refundFreeGame(scope, { booking, now });
  }
  transaction.update(db.doc(`matches/${match.id}`), {
    state: 'cancelled',
    cancellationReason: cancellationReason || null,
    isNoShow,
  });
  transaction.update(db.doc(`bookings/${match.id}`), { status: 'cancelled' });
  const { isDeleted } = releaseSlot(scope, { slot, complex, pitch });
  return { match, memberIds, deletedSlot: isDeleted ? slot : null };
}

/**
 * Cancels a match in its own transaction, releases its slot and notifies its members. From the
 * start time onwards it records a no-show. A match that is already cancelled is left as it is.
 * The optional `assertAllowed(match, now)` runs inside the transaction, and throws to refuse.
 */
export async function applyCancellation(
  context,
  { matchId, actorId, cancellationReason, assertAllowed },
) {
  const { db, clock } = context;
  const cancellation = await runTransaction(db, async transaction => {
    const match = parseRequiredSnapshot(await transaction.get(db.doc(`matches/${matchId}`)));
    const now = clock.now();
    assertAllowed?.(match, now);
    if (match.state === 'cancelled') {
      return null;
    }
    return writeCancellation({ db, transaction }, { match, cancellationReason, now });
  });
  if (!cancellation) {
    return;
  }

  const { match, memberIds, deletedSlot } = cancellation;
  const type = NOTIFICATION_TYPES.matchCancelled;
  await sendPushes(context, createMatchPushes(memberIds, { type, match, actorId }));
  if (deletedSlot) {
    await regenerateSlots(context, {
      complexId: match.complexId,
      pitchIds: [match.pitchId],
      businessDates: [-1, 0, 1].map(dayCount =>
        addCalendarDays(deletedSlot.businessDate, dayCount),
      ),
    });
  }
}
