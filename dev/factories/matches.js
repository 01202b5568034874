import { getFirestore } from 'firebase-admin/firestore';
import { seedComplex, seedPitch, seedSlot } from './complexes.js';
import { createId } from './createId.js';

const BOOKING_STATUS_BY_STATE = {
  upcoming: 'active',
  cancelled: 'cancelled',
  played: 'played',
  closed: 'played',
};

function getIds(users) {
  return users.map(user => user.id);
}

function writeParticipations(batch, match, createdAt) {
  const idsByStatus = {
    joined: match.joinedIds,
    invited: match.invitedIds,
    waitlisted: match.waitlistIds,
  };
  for (const [status, userIds] of Object.entries(idsByStatus)) {
    for (const userId of userIds) {
      batch.set(getFirestore().doc(`participations/${match.id}_${userId}`), {
        matchId: match.id,
        userId,
        invitedById: match.inviterByUserId[userId] ?? null,
        status,
        respondedAt: status === 'invited' ? null : createdAt,
      });
    }
  }
}

/**
 * Writes a match with its slot, booking and participations, and returns it with times in epoch
 * milliseconds. `joined` excludes `organiser`. A missing `complex` or `pitch` is created.
 * Other `fields` override the match's.
 */
export async function seedMatch({
  id = createId(),
  organiser,
  joined = [],
  invited = [],
  waitlisted = [],
  complex,
  pitch,
  startsAt,
  state = 'upcoming',
  ...fields
}) {
  complex ??= await seedComplex();
  pitch ??= await seedPitch({ complex });
  const slot = await seedSlot({
    complex,
    pitch,
    startsAt,
    status: state === 'cancelled' ? 'free' : 'booked',
  });
  const guestIds = getIds([...joined, ...invited, ...waitlisted]);
  const match = {
    id,
    bookingId: id,
    title: null,
    maxPlayers: 10,
    state,
    replayOfMatchId: null,
    organiserId: organiser.id,
    managerId: complex.managerId,
    complexId: complex.id,
    pitchId: pitch.id,
    slotId: slot.id,
    complexName: complex.name,
    pitchName: pitch.name,
    timezone: complex.timezone,
    businessDate: slot.businessDate,
    startsAt: slot.startsAt,
    endsAt: slot.endsAt,
    price: slot.price,
    currency: complex.currency,
    usedFreeGame: false,
    joinedIds: getIds([organiser, ...joined]),
    invitedIds: getIds(invited),
    waitlistIds: getIds(waitlisted),
    memberIds: [organiser.id, ...guestIds],
    inviterByUserId: Object.fromEntries(guestIds.map(userId => [userId, organiser.id])),
    voterIds: [],
    winnerByAward: null,
    resultsComputedAt: null,
    cancellationReason: null,
    ...fields,
  };

  const db = getFirestore();
  const batch = db.batch();
  const createdAt = new Date();
  batch.set(db.doc(`matches/${id}`), {
    ...match,
    startsAt: new Date(match.startsAt),
    endsAt: new Date(match.endsAt),
  });
  batch.set(db.doc(`bookings/${id}`), {
    id,
    slotId: slot.id,
    complexId: complex.id,
    organiserId: organiser.id,
    bookedById: organiser.id,
    status: BOOKING_STATUS_BY_STATE[state],
    price: match.price,
    usedFreeGame: match.usedFreeGame,
    pointsSpent: match.usedFreeGame ? complex.pointsForFreeGame : 0,
    createdAt,
  });
  writeParticipations(batch, match, createdAt);
  await batch.commit();
  return match;
}

/** Writes a balance together with the one ledger entry that adds up to it. */
export async function seedLoyaltyPoints({ user, complex, points }) {
  const db = getFirestore();
  const matchId = createId();
  const owner = { userId: user.id, complexId: complex.id };
  await db
    .batch()
    .set(db.doc(`loyaltyBalances/${user.id}_${complex.id}`), { ...owner, points })
    .set(db.doc(`loyaltyLedger/${matchId}_${user.id}_match`), {
      ...owner,
      matchId,
      reason: 'match',
      delta: points,
      createdAt: new Date(),
    })
    .commit();
}
