import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { getFirestore } from 'firebase-admin/firestore';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore';
import { createTestUser, createTestUsers, seedMatch } from '../../dev/factories/index.js';
import { seedBallot } from '../../dev/factories/votes.js';
import { AWARDS, HOUR_MS } from '../../functions/src/domain/index.js';
import { setUpRulesTests } from '../support/setUpRulesTests.js';

const { getClientDatabase } = setUpRulesTests();
let voter, nominee, outsider;

beforeAll(async () => {
  [voter, nominee, outsider] = await createTestUsers(3);
});

function seedPlayedMatch(fields) {
  return seedMatch({
    organiser: nominee,
    joined: [voter],
    invited: [outsider],
    state: 'played',
    startsAt: Date.now() - 2 * HOUR_MS,
    ...fields,
  });
}

function writeBallot(match, { user = voter, voterId = user?.id, awards = AWARDS, ...fields } = {}) {
  const db = getClientDatabase(user);
  const batch = writeBatch(db);
  for (const award of awards) {
    batch.set(doc(db, 'awardVotes', `${match.id}_${voterId}_${award}`), {
      matchId: match.id,
      voterId,
      award,
      nomineeId: nominee.id,
      createdAt: serverTimestamp(),
      ...fields,
    });
  }
  return batch.commit();
}

describe('creating awardVotes', () => {
  it('allows a joined player a whole ballot', async () => {
    await assertSucceeds(writeBallot(await seedPlayedMatch()));
  });

  it.each([
    ['a self-vote', () => ({ nomineeId: voter.id })],
    ['a vote for a player who did not join', () => ({ nomineeId: outsider.id })],
    ['a vote by a player who did not join', () => ({ user: outsider })],
    ["a vote in another player's name", () => ({ user: nominee, voterId: voter.id })],
    ['a signed-out client', () => ({ user: null, voterId: voter.id })],
    ['two of the three votes', () => ({ awards: ['butcher', 'boss'] })],
    ['an unknown award', () => ({ awards: [...AWARDS, 'striker'] })],
    ['a client-chosen createdAt', () => ({ createdAt: new Date(0) })],
    ['an extra field', () => ({ weight: 5 })],
  ])('denies %s', async (_, getOptions) => {
    await assertFails(writeBallot(await seedPlayedMatch(), getOptions()));
  });

  it.each([
    ['before the match is played', { state: 'upcoming' }],
    ['for a cancelled match', { state: 'cancelled' }],
    ['for a closed match', { state: 'closed' }],
    ['after the results', { resultsComputedAt: new Date() }],
    ['past the closing time, before the job has run', { startsAt: Date.now() - 74 * HOUR_MS }],
  ])('denies a ballot %s', async (_, fields) => {
    await assertFails(writeBallot(await seedPlayedMatch(fields)));
  });

  it('denies a second ballot', async () => {
    const match = await seedPlayedMatch();
    await writeBallot(match);
    await assertFails(writeBallot(match));
  });

  it('denies a second vote under another document id', async () => {
    const match = await seedPlayedMatch();
    const [voteReference] = await seedBallot({ match, voter, nominee });
    const vote = { ...(await voteReference.get()).data(), createdAt: serverTimestamp() };
    await assertFails(setDoc(doc(getClientDatabase(voter), `${voteReference.path}2`), vote));
  });

  it('denies a revoked account', async () => {
    const user = await createTestUser();
    await getFirestore().doc(`revokedAccounts/${user.id}`).set({ reason: 'disabled' });
    await assertFails(writeBallot(await seedPlayedMatch({ joined: [user] }), { user }));
  });
});

describe('existing awardVotes', () => {
  let match, votePath;

  beforeAll(async () => {
    match = await seedPlayedMatch();
    votePath = (await seedBallot({ match, voter, nominee }))[0].path;
  });

  it('allows the voter to read their vote', async () => {
    await assertSucceeds(getDoc(doc(getClientDatabase(voter), votePath)));
  });

  it("denies reading another player's vote", async () => {
    await assertFails(getDoc(doc(getClientDatabase(nominee), votePath)));
  });

  it('denies listing the votes of a match', async () => {
    const votes = collection(getClientDatabase(voter), 'awardVotes');
    await assertFails(getDocs(query(votes, where('matchId', '==', match.id))));
  });

  it('denies the voter changing their vote', async () => {
    const reference = doc(getClientDatabase(voter), votePath);
    await assertFails(updateDoc(reference, { createdAt: serverTimestamp() }));
  });

  it('denies the voter deleting their vote', async () => {
    await assertFails(deleteDoc(doc(getClientDatabase(voter), votePath)));
  });
});

describe('awardResults', () => {
  let match, resultPath;

  beforeAll(async () => {
    match = await seedPlayedMatch();
    resultPath = `awardResults/${match.id}_boss`;
    await getFirestore()
      .doc(resultPath)
      .set({ matchId: match.id, award: 'boss', winnerId: nominee.id, votes: 1 });
  });

  it('allows a joined player to read a result', async () => {
    await assertSucceeds(getDoc(doc(getClientDatabase(voter), resultPath)));
  });

  it('denies a player who did not join a result', async () => {
    await assertFails(getDoc(doc(getClientDatabase(outsider), resultPath)));
  });

  it('denies a joined player changing a result', async () => {
    await assertFails(updateDoc(doc(getClientDatabase(voter), resultPath), { winnerId: voter.id }));
  });

  it('denies a joined player creating a result', async () => {
    const reference = doc(getClientDatabase(voter), `awardResults/${match.id}_wall`);
    await assertFails(
      setDoc(reference, { matchId: match.id, award: 'wall', winnerId: voter.id, votes: 9 }),
    );
  });
});
