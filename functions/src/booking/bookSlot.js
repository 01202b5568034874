import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import { getAccountReferences, parseActiveProfile } from '../core/activeProfile.js';
import { createCallable } from '../core/createCallable.js';
import { parseRequiredSnapshot, parseSnapshot } from '../core/documents.js';
import { isTransactionAborted } from '../core/runTransaction.js';
import {
  assertBelowBookingLimit,
  assertIsJoined,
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

function getActiveBookings({ db, userId }) {
  return db
    .collection('bookings')
    .where('bookedById', '==', userId)
    .where('status', '==', 'active')
    .select('complexId')
    .get();
}

/**
 * `earlyBookings` was read before `profile` was locked. Each booking writes its player's profile,
 * so it is complete unless the profile is newer.
 */
async function countActiveBookings(context, { earlyBookings, profile, complexId }) {
  const isStale = profile.updateTime.toMillis() >= earlyBookings.readTime.toMillis();
  const { docs } = isStale ? await getActiveBookings(context) : earlyBookings;
  return docs.filter(booking => booking.get('complexId') === complexId).length;
}

async function assertFormerPlayer({ db, userId }, replayOfMatchId) {
  assertIsJoined(parseRequiredSnapshot(await db.doc(`matches/${replayOfMatchId}`).get()), userId);
}

/** Returns the snapshots that decide a booking. `venue` is its complex and pitch, if it has a slot. */
async function readBookingSnapshots({ db, userId }, transaction, { slotId, matchId }) {
  // The slot is not locked, because many readers of one lock deadlock when they all write. The
  // commit requires its `updateTime` to be unchanged instead.
  const slot = await db.doc(`slots/${slotId}`).get();
  const venuePaths = slot.exists
    ? [`complexes/${slot.get('complexId')}`, `pitches/${slot.get('pitchId')}`]
    : [];
  const [booking, profile, revocation, ...venue] = await transaction.getAll(
    db.doc(`bookings/${matchId}`),
    ...getAccountReferences(db, userId),
    ...venuePaths.map(path => db.doc(path)),
  );
  return { slotSnapshot: slot, booking, profile, revocation, venue };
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
  const [{ slotSnapshot, booking, profile, revocation, venue }, earlyBookings] = await Promise.all([
    readBookingSnapshots(context, transaction, input),
    getActiveBookings(context),
  ]);
  parseActiveProfile([profile, revocation]);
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
  const { complexId } = slot;
  const [activeBookingCount, pointsByUserId] = await Promise.all([
    countActiveBookings(context, { earlyBookings, profile, complexId }),
    input.useFreeGame && getPointsByUserId(scope, { userIds: [userId], complexId }),
    input.replayOfMatchId && assertFormerPlayer(context, input.replayOfMatchId),
  ]);
  const [complex, pitch] = venue.map(parseRequiredSnapshot);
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
  transaction.update(profile.ref, { bookedMatchCount: FieldValue.increment(1) });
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
