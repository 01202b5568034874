import { setUpTestServer } from '../../support/setUpTestServer.js';
import { expectConsistentRoster, getIds, readMatch, seedRoster } from './rosterFixtures.js';

const { callFunction } = setUpTestServer();

jest.setTimeout(90_000);

/** Resolves with 'ok' or the error's reason. */
function getOutcome(name, user, data) {
  return callFunction(name, user, data).then(
    () => 'ok',
    error => error.details?.reason ?? error.message,
  );
}

function acceptInvitation(user, matchId) {
  return getOutcome('respondToInvitation', user, { matchId, isAccepted: true });
}

it.each([10, 30])(
  'joins one of %i players who accept the last place at once',
  async invitedCount => {
    const { matchId, invited } = await seedRoster({ joinedCount: 5, invitedCount });

    const outcomes = await Promise.all(invited.map(user => acceptInvitation(user, matchId)));

    expect(outcomes.sort()).toEqual([...Array(invitedCount - 1).fill('match-full'), 'ok']);
    await expectConsistentRoster(matchId);
  },
);

it('joins all of 9 players who accept 9 places at once', async () => {
  const { matchId, invited } = await seedRoster({
    joinedCount: 1,
    invitedCount: 9,
    maxPlayers: 10,
  });

  const outcomes = await Promise.all(invited.map(user => acceptInvitation(user, matchId)));

  expect(outcomes).toEqual(Array(9).fill('ok'));
  await expectConsistentRoster(matchId);
});

it('promotes the first in line when a player leaves while another accepts', async () => {
  const { matchId, joined, invited, waitlisted } = await seedRoster({
    joinedCount: 6,
    invitedCount: 1,
    waitlistedCount: 2,
  });

  const outcomes = await Promise.all([
    getOutcome('leaveMatch', joined[0], { matchId }),
    acceptInvitation(invited[0], matchId),
  ]);

  const match = await readMatch(matchId);
  expect(outcomes).toEqual(['ok', 'match-full']);
  expect(match.joinedIds).toContain(waitlisted[0].id);
  expect(match.waitlistIds).toEqual([waitlisted[1].id]);
});

it('keeps capacity and queue order under simultaneous leaves, accepts and queue joins', async () => {
  const { matchId, joined, invited, waitlisted } = await seedRoster({
    joinedCount: 6,
    invitedCount: 4,
    waitlistedCount: 3,
  });

  const outcomes = await Promise.all([
    ...joined.slice(0, 2).map(user => getOutcome('leaveMatch', user, { matchId })),
    ...invited.slice(0, 2).map(user => acceptInvitation(user, matchId)),
    ...invited.slice(2).map(user => getOutcome('joinWaitlist', user, { matchId })),
  ]);

  const match = await readMatch(matchId);
  expect(outcomes).toEqual(['ok', 'ok', 'match-full', 'match-full', 'ok', 'ok']);
  expect([...match.joinedIds.slice(4), match.waitlistIds[0]]).toEqual(getIds(waitlisted));
  await expectConsistentRoster(matchId);
});
