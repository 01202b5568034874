import { createCallable } from '../core/createCallable.js';
import { parseRequiredSnapshot } from '../core/documents.js';
import { isTransactionAborted } from '../core/toHttpsError.js';
import {
  assertBelowBookingLimit,
  assertPriceIsExpected,
  assertSlotIsFree,
  assertSlotIsOffered,
  bookSlotSchema,
  canUseFreeGame,
  DomainError,
} from '../domain/index.js';
import { getPointsByUserId, writeLedgerEntry } from '../loyalty/loyaltyLedger.js';
import { writeBooking } from './writeBooking.js';

/** Returns the slot to book, or null when the call repeats a booking that already succeeded. */
async function findSlotToBook({ db, clock, userId }, reader, { matchId, slotId }) {
  const [booking, slotSnapshot] = await reader.getAll(
    db.doc(`bookings/${matchId}`),
    db.doc(`slots/${slotId}`),
  );
  if (booking.exists) {
    if (booking.get('bookedById') !== userId) {
      throw new DomainError('permission-denied', `matchId ${matchId} was booked by another user`);
    }
    return null;
  }
  const slot = parseRequiredSnapshot(slotSnapshot);
  assertSlotIsFree(slot, clock.now());
  return slot;
}

async function countActiveBookings({ db, transaction }, { userId, complexId }) {
  const query = db
    .collection('bookings')
    .where('bookedById', '==', userId)
    .where('complexId', '==', complexId)
    .where('status', '==', 'active');
  return (await transaction.get(query.select())).size;
}

async function assertFormerPlayer({ db, userId }, replayOfMatchId) {
  const match = parseRequiredSnapshot(await db.doc(`matches/${replayOfMatchId}`).get());
  if (!match.joinedIds.includes(userId)) {
    throw new DomainError('permission-denied', `${userId} is not in joinedIds of ${match.id}`);
  }
}

function spendFreeGame(store, { userId, complex, matchId, previousPoints, now }) {
  if (!canUseFreeGame(complex, previousPoints)) {
    throw new DomainError(
      'insufficient-points',
      `points (${previousPoints}) do not pay for a free game at complexId ${complex.id}`,
    );
  }
  writeLedgerEntry(store, {
    userId,
    complexId: complex.id,
    matchId,
    reason: 'freeGame',
    delta: -complex.pointsForFreeGame,
    previousPoints,
    now,
  });
}

async function applyBooking(context, transaction, input) {
  const { db, clock, userId } = context;
  const slot = await findSlotToBook(context, transaction, input);
  if (!slot) {
    return;
  }

  const store = { db, transaction };
  const { complexId, pitchId } = slot;
  const [snapshots, activeBookingCount, pointsByUserId] = await Promise.all([
    transaction.getAll(db.doc(`complexes/${complexId}`), db.doc(`pitches/${pitchId}`)),
    countActiveBookings(store, { userId, complexId }),
    input.useFreeGame && getPointsByUserId(store, { userIds: [userId], complexId }),
    input.replayOfMatchId && assertFormerPlayer(context, input.replayOfMatchId),
  ]);
  const [complex, pitch] = snapshots.map(parseRequiredSnapshot);
  const now = clock.now();
  assertSlotIsOffered({ slot, complex, pitch, now });
  assertPriceIsExpected(slot, input.expectedPrice);
  assertBelowBookingLimit(activeBookingCount);

  if (input.useFreeGame) {
    const previousPoints = pointsByUserId[userId];
    spendFreeGame(store, { userId, complex, matchId: input.matchId, previousPoints, now });
  }
  writeBooking(store, { input, userId, slot, complex, pitch, now });
}

async function bookSlot(context, input) {
  try {
    await context.db.runTransaction(transaction => applyBooking(context, transaction, input));
  } catch (error) {
    // The loser of a race can run out of retries. Reading again tells it that the slot is taken.
    if (!isTransactionAborted(error) || (await findSlotToBook(context, context.db, input))) {
      throw error;
    }
  }
  return { matchId: input.matchId };
}

export function createBookSlot(dependencies) {
  return createCallable(dependencies, { schema: bookSlotSchema, handler: bookSlot });
}
