import { getFirestore } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';
import {
  createTestUser,
  createTestUsers,
  seedComplex,
  seedMatch,
} from '../../../dev/factories/index.js';
import { seedBallot } from '../../../dev/factories/votes.js';
import { HOUR_MS } from '../../../functions/src/domain/index.js';
import { PAGE_SIZE } from '../../../functions/src/lifecycle/updateMatchStates.js';
import { readCollection, readDocument, updateDocument } from '../../support/database.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';

const { callFunction, clock, functions, pushGateway } = setUpTestServer();
let manager, complex, organiser, guest;

beforeEach(async () => {
  await getFirestore().recursiveDelete(getFirestore().collection('matches'));
  manager = await createTestUser({ role: 'manager' });
  [organiser, guest] = await createTestUsers(2);
  complex = await seedComplex({ managerId: manager.id, isPartner: true });
});

afterEach(() => {
  jest.restoreAllMocks();
});

function seedEndedMatch(elapsedMs, fields) {
  const startsAt = clock.now() - elapsedMs - HOUR_MS;
  return seedMatch({ complex, organiser, joined: [guest], startsAt, ...fields });
}

function runJob() {
  return functions.updateMatchStates.run({});
}

it.each([
  ['upcoming', HOUR_MS - 1, 'upcoming'],
  ['upcoming', HOUR_MS, 'played'],
  ['played', 72 * HOUR_MS - 1, 'played'],
  ['played', 72 * HOUR_MS, 'closed'],
  ['cancelled', 72 * HOUR_MS, 'cancelled'],
])(
  'leaves a match that is %s %i ms after endsAt as %s',
  async (state, elapsedMs, expectedState) => {
    const match = await seedEndedMatch(elapsedMs, { state });
    await runJob();
    expect(await readDocument(`matches/${match.id}`)).toMatchObject({ state: expectedState });
  },
);

it('computes the results from the votes cast when the match closes', async () => {
  const match = await seedEndedMatch(72 * HOUR_MS, { state: 'played' });
  await seedBallot({ match, voter: organiser, nominee: guest });
  await runJob();
  expect(await readDocument(`awardResults/${match.id}_boss`)).toMatchObject({
    winnerId: guest.id,
    votes: 1,
  });
});

it('credits and closes an overdue match in one run, with no winner and no push', async () => {
  const match = await seedEndedMatch(100 * HOUR_MS);
  await runJob();
  expect(await readDocument(`matches/${match.id}`)).toMatchObject({
    state: 'closed',
    markedPlayedById: null,
    winnerByAward: { butcher: null, boss: null, wall: null },
  });
  expect(await readDocument(`profiles/${guest.id}`)).toMatchObject({ playedMatchCount: 1 });
  expect(pushGateway.sentPushes).toEqual([]);
});

it('keeps early results when the match closes', async () => {
  const match = await seedEndedMatch(72 * HOUR_MS, { state: 'played' });
  await seedBallot({ match, voter: organiser, nominee: guest });
  await updateDocument(`matches/${match.id}`, { resultsComputedAt: new Date(match.endsAt) });
  await runJob();
  expect(await readDocument(`matches/${match.id}`)).toMatchObject({
    state: 'closed',
    resultsComputedAt: match.endsAt,
  });
  expect((await readDocument(`profiles/${guest.id}`)).awardCounts.boss).toBe(0);
});

it('credits once when markMatchPlayed races two runs of the job', async () => {
  const match = await seedEndedMatch(HOUR_MS);
  await Promise.all([
    callFunction('markMatchPlayed', manager, { matchId: match.id }),
    runJob(),
    runJob(),
  ]);
  expect(await readDocument(`profiles/${guest.id}`)).toMatchObject({ playedMatchCount: 1 });
  expect(await readCollection('communityLinks', { ownerId: guest.id })).toMatchObject([
    { matchesTogether: 1 },
  ]);
  expect(await readCollection('loyaltyBalances', { userId: guest.id })).toMatchObject([
    { points: 10 },
  ]);
  expect(pushGateway.sentPushes).toHaveLength(2);
});

it('counts awards once when two runs close the match at the same time', async () => {
  const match = await seedEndedMatch(72 * HOUR_MS, { state: 'played' });
  await seedBallot({ match, voter: organiser, nominee: guest });
  await Promise.all([runJob(), runJob()]);
  expect(await readDocument(`profiles/${guest.id}`)).toMatchObject({
    awardCounts: { butcher: 1, boss: 1, wall: 1 },
  });
});

it('logs a full page of failing matches and advances the match after them', async () => {
  const logError = jest.spyOn(logger, 'error').mockImplementation();
  await Promise.all(
    Array.from({ length: PAGE_SIZE }, () => seedEndedMatch(2 * HOUR_MS, { complexId: 'absent' })),
  );
  const validMatch = await seedEndedMatch(HOUR_MS);
  await runJob();
  expect(await readCollection('matches', { state: 'played' })).toMatchObject([
    { id: validMatch.id },
  ]);
  expect(logError).toHaveBeenCalledTimes(PAGE_SIZE);
});
