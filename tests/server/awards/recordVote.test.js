import { getFirestore } from 'firebase-admin/firestore';
import { createTestUsers, seedMatch } from '../../../dev/factories/index.js';
import { seedBallot } from '../../../dev/factories/votes.js';
import { computeResultsIfDue } from '../../../functions/src/awards/computeResultsIfDue.js';
import { createContext } from '../../../functions/src/core/createContext.js';
import { HOUR_MS } from '../../../functions/src/domain/index.js';
import { readCollection, readDocument, updateDocument } from '../../support/database.js';
import { setUpTestServer } from '../../support/setUpTestServer.js';

const { clock, functions, pushGateway } = setUpTestServer();
let match, ana, ben, cleo;

beforeEach(async () => {
  [ana, ben, cleo] = await createTestUsers(3);
  match = await seedMatch({
    organiser: ana,
    joined: [ben, cleo],
    state: 'played',
    startsAt: clock.now() - 2 * HOUR_MS,
  });
});

async function deliverTriggers(voteReferences) {
  const snapshots = await getFirestore().getAll(...voteReferences);
  await Promise.all(snapshots.map(data => functions.recordVote.run({ data })));
}

async function castBallot(voter, nominee, options) {
  const voteReferences = await seedBallot({ match, voter, nominee, ...options });
  await deliverTriggers(voteReferences);
  return voteReferences;
}

function readMatch() {
  return readDocument(`matches/${match.id}`);
}

it('records a voter and computes nothing while others are pending', async () => {
  await castBallot(ana, ben);
  expect(await readMatch()).toMatchObject({ voterIds: [ana.id], resultsComputedAt: null });
  expect(await readCollection('awardResults', { matchId: match.id })).toEqual([]);
});

describe('once everyone has voted', () => {
  let lastVoteReferences;

  beforeEach(async () => {
    await castBallot(ana, ben, { nomineeByAward: { wall: cleo }, createdAt: 1000 });
    await castBallot(ben, cleo, { nomineeByAward: { butcher: ana }, createdAt: 2000 });
    lastVoteReferences = await castBallot(cleo, ana, { createdAt: 3000 });
  });

  it('puts the winners and their votes on the match, which stays played', async () => {
    expect(await readMatch()).toMatchObject({
      state: 'played',
      winnerByAward: { butcher: ana.id, boss: ben.id, wall: cleo.id },
      voteCountByAward: { butcher: 2, boss: 1, wall: 2 },
      resultsComputedAt: clock.now(),
    });
  });

  it('writes one awardResults document per award', async () => {
    expect(await readCollection('awardResults', { matchId: match.id })).toMatchObject([
      { id: `${match.id}_boss`, award: 'boss', winnerId: ben.id, votes: 1 },
      { id: `${match.id}_butcher`, award: 'butcher', winnerId: ana.id, votes: 2 },
      { id: `${match.id}_wall`, award: 'wall', winnerId: cleo.id, votes: 2 },
    ]);
  });

  it('counts the award and notifies each player once when a trigger is redelivered', async () => {
    await deliverTriggers(lastVoteReferences);
    expect((await readMatch()).voterIds).toEqual(match.joinedIds);
    expect(await readDocument(`profiles/${ben.id}`)).toMatchObject({
      awardCounts: { butcher: 0, boss: 1, wall: 0 },
    });
    expect(pushGateway.sentPushes).toMatchObject(
      match.joinedIds.map(userId => ({ userId, type: 'resultsReady', matchId: match.id })),
    );
  });
});

it('breaks a tie by createdAt when the triggers arrive in reverse order', async () => {
  const earliestVotes = await seedBallot({ match, voter: cleo, nominee: ana, createdAt: 1000 });
  await castBallot(ana, ben, { createdAt: 3000 });
  await castBallot(ben, cleo, { createdAt: 2000 });
  await deliverTriggers(earliestVotes);
  expect((await readMatch()).winnerByAward.boss).toBe(ana.id);
});

it('computes the results once when the last ballots arrive at the same time', async () => {
  await castBallot(ana, ben);
  await Promise.all([castBallot(ben, ana), castBallot(cleo, ana)]);
  expect(await readDocument(`profiles/${ana.id}`)).toMatchObject({
    awardCounts: { butcher: 1, boss: 1, wall: 1 },
  });
  expect(pushGateway.sentPushes).toHaveLength(3);
});

it('completes the vote on a deletion, and does not recreate the deleted winner', async () => {
  await castBallot(ana, cleo);
  await castBallot(ben, cleo);
  await getFirestore().doc(`profiles/${cleo.id}`).delete();
  await computeResultsIfDue(createContext({ clock, pushGateway }), match.id);
  expect((await readMatch()).winnerByAward.boss).toBe(cleo.id);
  expect(await readDocument(`profiles/${cleo.id}`)).toBeNull();
  expect(pushGateway.sentPushes.map(push => push.userId)).toEqual([ana.id, ben.id]);
});

it('computes no results for a match that became a no-show', async () => {
  await castBallot(ana, ben);
  await castBallot(ben, ana);
  await updateDocument(`matches/${match.id}`, { state: 'cancelled' });
  await castBallot(cleo, ana);
  expect(await readMatch()).toMatchObject({ resultsComputedAt: null });
});
