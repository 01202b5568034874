const matchId = 'absent-match';
const userId = 'absent-user';
const complexId = 'absent-complex';
const code = 'K7RM4TQX';

/** Well-formed arguments of every callable. Give each array one element. */
export const VALID_ARGUMENTS = {
  saveProfile: {
    required: { displayName: 'Sam Carter' },
    optional: { photoBase64: Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0xff, 0xd9]).toString('base64') },
  },
  deleteAccount: {},

  bookSlot: {
    required: { matchId, slotId: 'absent-slot', expectedPrice: 80, maxPlayers: 10 },
    optional: { title: 'Weekly Five', useFreeGame: false, replayOfMatchId: matchId },
  },
  cancelMatch: { required: { matchId }, optional: { cancellationReason: 'Rain' } },

  invitePlayers: { required: { matchId, userIds: [userId] } },
  respondToInvitation: { required: { matchId, isAccepted: true } },
  leaveMatch: { required: { matchId } },
  joinWaitlist: { required: { matchId } },
  removePlayer: { required: { matchId, userId } },
  transferOrganiser: { required: { matchId, userId } },
  updateMatch: { required: { matchId }, optional: { title: 'Weekly Five', maxPlayers: 10 } },
  remindInvitees: { required: { matchId } },
  drawTeams: { required: { matchId }, optional: { drawId: 'draw' } },
  swapTeamPlayers: { required: { matchId, homePlayerId: userId, awayPlayerId: 'other-user' } },
  recordScore: { required: { matchId, home: 7, away: 5 } },
  markMatchPlayed: { required: { matchId } },

  sendFriendRequest: { required: { userId } },
  respondToFriendRequest: { required: { userId, isAccepted: true } },
  removeFriend: { required: { userId } },
  createAppInvite: { optional: { matchId } },
  getAppInvite: { required: { code } },
  acceptAppInvite: { required: { code } },
  blockPlayer: { required: { userId } },
  unblockPlayer: { required: { userId } },
  submitReport: {
    required: { userId, reason: 'spam', matchId },
    optional: { note: 'Posts adverts', messageId: 'absent-message' },
  },

  saveComplex: {
    required: {
      name: 'Arena',
      address: '12 Quai de la Loire',
      city: 'Paris',
      lat: 48.8841,
      lng: 2.3722,
      timezone: 'Europe/Paris',
      currency: 'EUR',
      isPartner: true,
      pointsPerMatch: 10,
      pointsForFreeGame: 50,
    },
    optional: { complexId, newComplexId: complexId, phoneNumber: '+33 1 99 00 12 34' },
  },
  savePitch: {
    required: { complexId, name: 'Pitch 1', pricePerSlot: 80, active: true },
    optional: {
      pitchId: 'absent-pitch',
      newPitchId: 'absent-pitch',
      peakPriceRule: { price: 95, weekdays: [1], startsAt: '18:00', endsAt: '22:00' },
    },
  },
  saveSlotTemplate: {
    required: {
      complexId,
      slotDurationMinutes: 60,
      weeklyHours: [{ weekday: 1, opensAt: '09:00', closesAt: '23:00' }],
    },
  },
  addClosure: {
    required: { complexId, startDate: '2099-01-01', endDate: '2099-01-02' },
    optional: { closureId: 'closure', pitchIds: ['absent-pitch'] },
  },
  removeClosure: { required: { complexId, closureId: 'closure' } },
  blockSlots: {
    required: { slotIds: ['absent-slot'] },
    optional: { note: 'Pablo', isPhoneBooking: true },
  },
  unblockSlots: { required: { slotIds: ['absent-slot'] } },
};
