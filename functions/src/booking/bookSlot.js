import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import { getAccountReferences, parseActiveProfile } from '../core/activeProfile.js';
import { createCallable } from '../core/createCallable.js';
import { parseRequiredSnapshot, parseSnapshot } from '../core/documents.js';
import { isTransactionAborted } from '../core/toHttpsError.js';
import {
  assertBelowBookingLimit,
  assertPriceIsExpected,
  assertSlotIsOffered,
  bookSlotSchema,
  canUseFreeGame,
  DomainError,
  findSlotError,
} from '../domain/index.js';
import { getPointsByUserId, writeLedgerEntry } from '../loyalty/loyaltyLedger.js';
import { writeBooking } from './writeBooking.js';

const MAX_ATTEMPT_COUNT = 3;

async function countActiveBookings({ db, userId }, complexId) {
  const bookings = await db
    .collection('bookings')
    .where('bookedById', '==', userId)
    .where('complexId', '==', complexId)
    .where('status', '==', 'active')
    .select()
    .get();
  return bookings.size;
}

async function assertFormerPlayer({ db, userId }, replayOfMatchId) {
  const match = parseRequiredSnapshot(await db.doc(`matches/${replayOfMatchId}`).get());
  if (!match.joinedIds.includes(userId)) {
    throw new DomainError('permission-denied', `${userId} is not in joinedIds of ${match.id}`);
  }
}

function spendFreeGame(scope, { userId, complex, matchId, previousPoints, now }) {
  if (!canUseFreeGame(complex, previousPoints)) {
    throw new DomainError(
      'insufficient-points',
      `points (${previousPoints}) do not pay for a free game at complexId ${complex.id}`,
    );
  }
  writeLedgerEntry(scope, {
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
  // The slot is not locked, because many readers of one lock deadlock when they all write. The
  // commit requires its `updateTime` to be unchanged instead.
  const [slotSnapshot, [booking, ...account]] = await Promise.all([
    db.doc(`slots/${input.slotId}`).get(),
    transaction.getAll(db.doc(`bookings/${input.matchId}`), ...getAccountReferences(db, userId)),
  ]);
  parseActiveProfile(account);
  if (booking.exists) {
    if (booking.get('bookedById') !== userId) {
      throw new DomainError('permission-denied', `matchId ${booking.id} belongs to another user`);
    }
    return;
  }
  const slot = parseSnapshot(slotSnapshot);
  const slotError = findSlotError(slot, clock.now());
  if (slotError) {
    throw slotError;
  }

  const scope = { db, transaction };
  const { complexId, pitchId } = slot;
  const [snapshots, activeBookingCount, pointsByUserId] = await Promise.all([
    transaction.getAll(db.doc(`complexes/${complexId}`), db.doc(`pitches/${pitchId}`)),
    countActiveBookings(context, complexId),
    input.useFreeGame && getPointsByUserId(scope, { userIds: [userId], complexId }),
    input.replayOfMatchId && assertFormerPlayer(context, input.replayOfMatchId),
  ]);
  const [complex, pitch] = snapshots.map(parseRequiredSnapshot);
  const now = clock.now();
  assertSlotIsOffered({ slot, complex, pitch, now });
  assertPriceIsExpected(slot, input.expectedPrice);
  assertBelowBookingLimit(activeBookingCount);

  if (input.useFreeGame) {
    const previousPoints = pointsByUserId[userId];
    spendFreeGame(scope, { userId, complex, matchId: input.matchId, previousPoints, now });
  }
  const lastUpdateTime = slotSnapshot.updateTime;
  transaction.update(slotSnapshot.ref, { status: 'booked' }, { lastUpdateTime });
  // This write serialises one player's bookings, which keeps `activeBookingCount` exact.
  transaction.update(db.doc(`profiles/${userId}`), { bookedMatchCount: FieldValue.increment(1) });
  writeBooking(scope, { input, userId, slot, complex, pitch, now });
}

async function bookSlot(context, input) {
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
    try {
      await context.db.runTransaction(transaction => applyBooking(context, transaction, input));
      return { matchId: input.matchId };
    } catch (error) {
      const hasSlotChanged = error.code === GrpcStatus.FAILED_PRECONDITION;
      if (!hasSlotChanged && !isTransactionAborted(error)) {
        throw error;
      }
    }
  }
  throw new DomainError(
    'transaction-aborted',
    `booking slotId ${input.slotId} met contention in each of ${MAX_ATTEMPT_COUNT} attempts`,
  );
}

export function createBookSlot(dependencies) {
  // The transaction checks the profile in its first read, which saves a round trip.
  return createCallable(dependencies, {
    schema: bookSlotSchema,
    handler: bookSlot,
    requiresProfile: false,
  });
}
