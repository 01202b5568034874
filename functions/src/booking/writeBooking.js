/** Creates the booking, its match and the organiser's participation. */
export function writeBooking({ db, transaction }, { input, userId, slot, complex, pitch, now }) {
  const { matchId } = input;
  const usedFreeGame = Boolean(input.useFreeGame);
  const sharedFields = {
    id: matchId,
    organiserId: userId,
    complexId: complex.id,
    slotId: slot.id,
    price: usedFreeGame ? 0 : slot.price,
    usedFreeGame,
  };

  transaction.create(db.doc(`bookings/${matchId}`), {
    ...sharedFields,
    bookedById: userId,
    status: 'active',
    pointsSpent: usedFreeGame ? complex.pointsForFreeGame : 0,
    createdAt: new Date(now),
  });
  transaction.create(db.doc(`matches/${matchId}`), {
    ...sharedFields,
    bookingId: matchId,
    title: input.title || null,
    maxPlayers: input.maxPlayers,
    state: 'upcoming',
    replayOfMatchId: input.replayOfMatchId ?? null,
    managerId: complex.managerId,
    pitchId: pitch.id,
    complexName: complex.name,
    pitchName: pitch.name,
    timezone: complex.timezone,
    businessDate: slot.businessDate,
    startsAt: new Date(slot.startsAt),
    endsAt: new Date(slot.endsAt),
    currency: complex.currency,
    joinedIds: [userId],
    invitedIds: [],
    waitlistIds: [],
    memberIds: [userId],
    inviterByUserId: {},
    voterIds: [],
    winnerByAward: null,
    resultsComputedAt: null,
    cancellationReason: null,
  });
  transaction.create(db.doc(`participations/${matchId}_${userId}`), {
    matchId,
    userId,
    invitedById: null,
    status: 'joined',
    respondedAt: new Date(now),
  });
}
