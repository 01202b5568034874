import { getFirestore } from 'firebase-admin/firestore';
import { seedBlock } from '../../../dev/factories/index.js';
import { HOUR_MS } from '../../../functions/src/domain/index.js';
import { withdrawPlayer } from '../../../functions/src/matches/withdrawPlayer.js';
import { readDocument } from '../../support/database.js';
import { expectDomainError, setUpTestServer } from '../../support/setUpTestServer.js';
import {
  expectConsistentRoster,
  getIds,
  readMatch,
  readParticipation,
  seedRoster,
} from './rosterFixtures.js';

const { callFunction, clock, pushGateway } = setUpTestServer();

describe.each([
  'removePlayer',
  'transferOrganiser',
  'updateMatch',
  'remindInvitees',
  'drawTeams',
  'swapTeamPlayers',
  'recordScore',
])('%s', name => {
  function createArguments({ matchId, organiser, joined }) {
    const userId = joined[1].id;
    return { matchId, userId, homePlayerId: organiser.id, awayPlayerId: userId, home: 1, away: 0 };
  }

  it('rejects a player who is not the organiser', async () => {
    const roster = await seedRoster({ joinedCount: 3 });

    await expectDomainError(
      callFunction(name, roster.joined[0], createArguments(roster)),
      'permission-denied',
    );
  });

  it('rejects with match-cancelled', async () => {
    const roster = await seedRoster({ joinedCount: 3, state: 'cancelled' });

    await expectDomainError(
      callFunction(name, roster.organiser, createArguments(roster)),
      'match-cancelled',
    );
  });
});

describe('removePlayer', () => {
  it('notifies the player once and promotes the first in line', async () => {
    const { matchId, organiser, joined, waitlisted } = await seedRoster({
      joinedCount: 6,
      waitlistedCount: 1,
    });

    await callFunction('removePlayer', organiser, { matchId, userId: joined[0].id });
    await callFunction('removePlayer', organiser, { matchId, userId: joined[0].id });

    expect((await readParticipation(matchId, joined[0])).status).toBe('removed');
    expect(pushGateway.sentPushes).toMatchObject([
      { userId: organiser.id, type: 'playerJoined' },
      { userId: waitlisted[0].id, type: 'waitlistPromoted' },
      { userId: joined[0].id, type: 'playerRemoved' },
    ]);
    await expectConsistentRoster(matchId);
  });

  it('keeps the status removed when the player then calls leaveMatch', async () => {
    const { matchId, organiser, joined } = await seedRoster();
    await callFunction('removePlayer', organiser, { matchId, userId: joined[0].id });

    await callFunction('leaveMatch', joined[0], { matchId });

    expect((await readParticipation(matchId, joined[0])).status).toBe('removed');
  });

  it("rejects the organiser's own userId", async () => {
    const { matchId, organiser } = await seedRoster();

    await expectDomainError(
      callFunction('removePlayer', organiser, { matchId, userId: organiser.id }),
      'invalid-input',
    );
  });
});

describe('transferOrganiser', () => {
  it('moves the match and its booking once, and keeps bookedById', async () => {
    const { matchId, organiser, joined } = await seedRoster();
    const userId = joined[0].id;

    await callFunction('transferOrganiser', organiser, { matchId, userId });
    await callFunction('transferOrganiser', organiser, { matchId, userId });

    expect((await readMatch(matchId)).organiserId).toBe(userId);
    expect(await readDocument(`bookings/${matchId}`)).toMatchObject({
      organiserId: userId,
      bookedById: organiser.id,
    });
    expect(pushGateway.sentPushes).toMatchObject([{ userId, type: 'organiserChanged' }]);
  });

  it('rejects a player who has not joined', async () => {
    const { matchId, organiser, invited } = await seedRoster({ invitedCount: 1 });

    await expectDomainError(
      callFunction('transferOrganiser', organiser, { matchId, userId: invited[0].id }),
      'invalid-input',
      { field: 'userId' },
    );
  });
});

describe('updateMatch', () => {
  it.each([
    ['  Friday   Five ', 'Friday Five'],
    [' ', null],
    [null, null],
    [undefined, 'Old title'],
  ])('stores title %p as %p', async (title, expectedTitle) => {
    const { matchId, organiser } = await seedRoster({ title: 'Old title' });

    await callFunction('updateMatch', organiser, { matchId, title });

    expect(await readMatch(matchId)).toMatchObject({ title: expectedTitle, maxPlayers: 6 });
  });

  it('promotes one player for each added place, in order', async () => {
    const { matchId, organiser, waitlisted } = await seedRoster({
      joinedCount: 6,
      waitlistedCount: 3,
    });

    await callFunction('updateMatch', organiser, { matchId, maxPlayers: 8 });

    expect((await readMatch(matchId)).joinedIds.slice(6)).toEqual(getIds(waitlisted.slice(0, 2)));
    await expectConsistentRoster(matchId);
  });

  it.each([6, 15, 7.5, '8'])('rejects maxPlayers %p with 7 joined', async maxPlayers => {
    const { matchId, organiser } = await seedRoster({ joinedCount: 7, maxPlayers: 10 });

    await expectDomainError(
      callFunction('updateMatch', organiser, { matchId, maxPlayers }),
      'invalid-input',
      { field: 'maxPlayers' },
    );
  });
});

describe('remindInvitees', () => {
  it('notifies only invited players who do not block the organiser', async () => {
    const { matchId, organiser, invited } = await seedRoster({
      joinedCount: 6,
      invitedCount: 2,
      waitlistedCount: 1,
    });
    await seedBlock(invited[1], organiser);

    await callFunction('remindInvitees', organiser, { matchId });

    expect(pushGateway.sentPushes).toMatchObject([
      { userId: invited[0].id, type: 'invitationReminder' },
    ]);
  });

  it('rejects with rate-limited until exactly 12 hours have passed', async () => {
    const { matchId, organiser } = await seedRoster({ invitedCount: 1 });
    await callFunction('remindInvitees', organiser, { matchId });

    clock.setTime(clock.now() + 12 * HOUR_MS - 1);
    await expectDomainError(callFunction('remindInvitees', organiser, { matchId }), 'rate-limited');
    clock.setTime(clock.now() + 1);
    await callFunction('remindInvitees', organiser, { matchId });

    expect(pushGateway.sentPushes).toHaveLength(2);
  });
});

describe('withdrawPlayer', () => {
  function withdrawUser(user, matchId) {
    return withdrawPlayer({ db: getFirestore(), clock, pushGateway }, { matchId, userId: user.id });
  }

  it('passes the match to the earliest joiner and promotes the first in line', async () => {
    const { matchId, organiser, joined, waitlisted } = await seedRoster({
      joinedCount: 6,
      waitlistedCount: 1,
    });

    await withdrawUser(organiser, matchId);
    await withdrawUser(organiser, matchId);

    expect(await readMatch(matchId)).toMatchObject({
      state: 'upcoming',
      organiserId: joined[0].id,
      joinedIds: getIds([...joined, ...waitlisted]),
    });
    expect((await readDocument(`bookings/${matchId}`)).organiserId).toBe(joined[0].id);
    await expectConsistentRoster(matchId);
  });

  it('cancels a match that nobody else has joined', async () => {
    const { matchId, organiser } = await seedRoster({ joinedCount: 1, invitedCount: 1 });

    await withdrawUser(organiser, matchId);

    expect((await readMatch(matchId)).state).toBe('cancelled');
  });

  it('withdraws an invitation', async () => {
    const { matchId, invited } = await seedRoster({ invitedCount: 1 });

    await withdrawUser(invited[0], matchId);

    expect((await readMatch(matchId)).memberIds).not.toContain(invited[0].id);
  });

  it('keeps the roster of a played match', async () => {
    const { match, organiser } = await seedRoster({ state: 'played' });

    await withdrawUser(organiser, match.id);

    expect(await readMatch(match.id)).toEqual(match);
  });
});
