import {
  createNumberedMessages,
  createTestUser,
  createTestUsers,
  getLocalTime,
  seedBlock,
  seedBookableSlot,
  seedChat,
  seedCommunityLink,
  seedFriendship,
  seedLoyaltyPoints,
  seedMatch,
} from '../../dev/factories/index.js';

/** Writes a manager who also plays, with enough data to fill every screen. */
export async function seedCatalogData() {
  const user = await createTestUser({
    displayName: 'Nadia Costa',
    role: 'manager',
    playedMatchCount: 2,
  });
  const [friend, teammate, requester, blocked] = await createTestUsers(4);
  const closure = { id: 'closure1', startDate: '2099-01-01', endDate: '2099-01-02', pitchIds: [] };
  const { complex, pitch, slot } = await seedBookableSlot({
    managerId: user.id,
    isPartner: true,
    closures: [closure],
  });
  const matchFields = { organiser: user, joined: [friend, teammate], complex, pitch };
  const [upcomingMatch, playedMatch, closedMatch] = await Promise.all([
    seedMatch({
      ...matchFields,
      startsAt: getLocalTime(3, 20),
      teams: { home: [user.id, friend.id], away: [teammate.id] },
    }),
    seedMatch({ ...matchFields, startsAt: getLocalTime(-1, 19), state: 'played' }),
    seedMatch({
      ...matchFields,
      startsAt: getLocalTime(-7, 19),
      state: 'closed',
      resultsComputedAt: new Date(),
      winnerByAward: { butcher: friend.id, boss: user.id, wall: null },
      voteCountByAward: { butcher: 2, boss: 2, wall: 0 },
    }),
    seedMatch({ organiser: friend, invited: [user], startsAt: getLocalTime(4, 19) }),
    seedFriendship(user, friend),
    seedFriendship(requester, user, { status: 'pending' }),
    seedCommunityLink(user, teammate),
    seedBlock(user, blocked),
    seedLoyaltyPoints({ user, complex, points: 50 }),
  ]);
  await seedChat(upcomingMatch, createNumberedMessages(friend, 1, 3));
  return { user, friend, complex, pitch, slot, closure, upcomingMatch, playedMatch, closedMatch };
}

const inTabs = screen => () => ['Tabs', { screen }];
const inConsole = (screen, params) => ['ManagerConsole', { screen, params }];
const inConsoleTabs = screen => data =>
  inConsole('Console', { complexId: data.complex.id, screen });

/**
 * Every signed-in screen. Each value takes `seedCatalogData`'s result and returns the arguments of
 * `navigate`. The console's pushed screens expect its tabs to be open underneath.
 */
export const SCREEN_CATALOG = {
  Home: inTabs('Home'),
  Book: inTabs('Book'),
  Friends: inTabs('Friends'),
  Loyalty: inTabs('Loyalty'),
  Profile: inTabs('Profile'),
  ComplexDetail: ({ complex, slot }) => [
    'ComplexDetail',
    { complexId: complex.id, businessDate: slot.businessDate },
  ],
  BookingConfirm: ({ slot }) => ['BookingConfirm', { slot }],
  InvitePicker: ({ upcomingMatch }) => ['InvitePicker', { matchId: upcomingMatch.id }],
  MatchDetail: ({ upcomingMatch }) => ['MatchDetail', { matchId: upcomingMatch.id }],
  Chat: ({ upcomingMatch }) => ['MatchDetail', { matchId: upcomingMatch.id, tab: 'chat' }],
  EditMatch: ({ upcomingMatch }) => ['EditMatch', { matchId: upcomingMatch.id }],
  Teams: ({ upcomingMatch }) => ['Teams', { matchId: upcomingMatch.id }],
  AwardsVote: ({ playedMatch }) => ['AwardsVote', { matchId: playedMatch.id }],
  Results: ({ closedMatch }) => ['Results', { matchId: closedMatch.id }],
  PastMatches: () => ['PastMatches'],
  InviteCode: () => ['InviteCode'],
  BlockedPlayers: () => ['BlockedPlayers'],
  Report: ({ friend }) => ['Report', { userId: friend.id }],
  Notifications: () => ['Notifications'],
  NotificationSettings: () => ['NotificationSettings'],
  EditProfile: () => ['EditProfile'],
  Console: inConsoleTabs('Day'),
  Pitches: inConsoleTabs('Pitches'),
  Hours: inConsoleTabs('Hours'),
  Complex: inConsoleTabs('Complex'),
  NewComplex: () => inConsole('NewComplex'),
  PitchEditor: ({ complex, pitch }) =>
    inConsole('PitchEditor', { complexId: complex.id, pitchId: pitch.id }),
  NewClosure: ({ complex }) => inConsole('NewClosure', { complexId: complex.id }),
  ClosureDetail: ({ complex, closure }) =>
    inConsole('ClosureDetail', { complexId: complex.id, closure }),
};
