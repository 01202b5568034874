import { expectDomainError, setUpTestServer } from '../../support/setUpTestServer.js';
import { readMatch, seedRoster } from './rosterFixtures.js';

const { callFunction, clock } = setUpTestServer();

async function seedTeams(options) {
  const roster = await seedRoster(options);
  await callFunction('drawTeams', roster.organiser, { matchId: roster.matchId, drawId: 'first' });
  return { ...roster, teams: (await readMatch(roster.matchId)).teams };
}

it('draws every joined player into teams that differ by at most one', async () => {
  const { match, teams } = await seedTeams({ joinedCount: 5, invitedCount: 1 });

  expect([teams.home.length, teams.away.length]).toEqual([3, 2]);
  expect([...teams.home, ...teams.away].sort()).toEqual([...match.joinedIds].sort());
});

it('keeps the teams when a drawId is repeated', async () => {
  const { matchId, organiser, teams } = await seedTeams({ joinedCount: 10, maxPlayers: 10 });

  await callFunction('drawTeams', organiser, { matchId, drawId: 'first' });

  expect((await readMatch(matchId)).teams).toEqual(teams);
});

it('rejects a draw with one player', async () => {
  await expectDomainError(seedTeams({ joinedCount: 1 }), 'invalid-input');
});

it('rejects a draw for a played match', async () => {
  await expectDomainError(seedTeams({ state: 'played' }), 'match-started');
});

it('swaps two players once when the call is repeated', async () => {
  const { matchId, organiser, teams } = await seedTeams({ joinedCount: 4 });
  const swap = { matchId, homePlayerId: teams.home[0], awayPlayerId: teams.away[1] };

  await callFunction('swapTeamPlayers', organiser, swap);
  await callFunction('swapTeamPlayers', organiser, swap);

  expect((await readMatch(matchId)).teams).toEqual({
    home: [teams.away[1], teams.home[1]],
    away: [teams.away[0], teams.home[0]],
  });
});

it('rejects a swap within one team', async () => {
  const { matchId, organiser, teams } = await seedTeams({ joinedCount: 4 });
  const [homePlayerId, awayPlayerId] = teams.home;

  await expectDomainError(
    callFunction('swapTeamPlayers', organiser, { matchId, homePlayerId, awayPlayerId }),
    'invalid-input',
  );
});

it("puts a promoted player in the leaver's team", async () => {
  const { matchId, joined, waitlisted, teams } = await seedTeams({
    joinedCount: 6,
    waitlistedCount: 1,
  });
  const side = teams.home.includes(joined[0].id) ? 'home' : 'away';

  await callFunction('leaveMatch', joined[0], { matchId });

  expect((await readMatch(matchId)).teams).toEqual({
    ...teams,
    [side]: [...teams[side].filter(userId => userId !== joined[0].id), waitlisted[0].id],
  });
});

it('records a score from startsAt, and not before', async () => {
  const { match, matchId, organiser } = await seedRoster();
  const recordScore = () => callFunction('recordScore', organiser, { matchId, home: 7, away: 0 });

  await expectDomainError(recordScore(), 'match-not-started');
  clock.setTime(match.startsAt);
  await recordScore();

  expect((await readMatch(matchId)).score).toEqual({ home: 7, away: 0 });
});

it.each([-1, 100, 1.5, '3', null])('rejects a score of %p', async home => {
  const { matchId, organiser } = await seedRoster({ state: 'played' });

  await expectDomainError(
    callFunction('recordScore', organiser, { matchId, home, away: 0 }),
    'invalid-input',
    { field: 'home' },
  );
});
