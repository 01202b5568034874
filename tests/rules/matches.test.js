import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  arrayUnion,
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { createId, seedComplex, seedMatch } from '../../dev/factories/index.js';
import { updateDocument } from '../support/database.js';
import { setUpRulesTests } from '../support/setUpRulesTests.js';

const { getClientDatabase } = setUpRulesTests();
const READER_ROLES = ['organiser', 'joined', 'invited', 'waitlisted', 'manager'];
const NON_READER_ROLES = ['removed', 'outsider', 'signedOut'];
const matchId = createId();

function getDatabase(role) {
  return getClientDatabase(role === 'signedOut' ? null : { id: role });
}

function getParticipationReference(role, userId) {
  return doc(getDatabase(role), 'participations', `${matchId}_${userId}`);
}

function getDocuments(role, path, constraint) {
  return getDocs(query(collection(getDatabase(role), path), constraint));
}

const READS = [
  ['the match', role => getDoc(doc(getDatabase(role), 'matches', matchId))],
  ['a participation', role => getDoc(getParticipationReference(role, 'joined'))],
  [
    'the participations query',
    role => getDocuments(role, 'participations', where('matchId', '==', matchId)),
  ],
];

beforeAll(async () => {
  await seedMatch({
    id: matchId,
    complex: await seedComplex({ managerId: 'manager' }),
    organiser: { id: 'organiser' },
    joined: [{ id: 'joined' }, { id: 'removed' }],
    invited: [{ id: 'invited' }],
    waitlisted: [{ id: 'waitlisted' }],
  });
  await updateDocument(`participations/${matchId}_removed`, { status: 'removed' });
  await updateDocument(`matches/${matchId}`, {
    joinedIds: ['organiser', 'joined'],
    memberIds: ['organiser', 'joined', 'invited', 'waitlisted'],
  });
});

describe.each(READS)('reading %s', (_, readAs) => {
  it.each(READER_ROLES)('is allowed for role %s', async role => {
    await assertSucceeds(readAs(role));
  });

  it.each(NON_READER_ROLES)('is denied for role %s', async role => {
    await assertFails(readAs(role));
  });
});

it('allows a removed player their own participation', async () => {
  await assertSucceeds(getDoc(getParticipationReference('removed', 'removed')));
});

it("allows a query for the user's own matches", async () => {
  await assertSucceeds(
    getDocuments('joined', 'matches', where('memberIds', 'array-contains', 'joined')),
  );
});

it("denies a query for another user's matches", async () => {
  await assertFails(
    getDocuments('outsider', 'matches', where('memberIds', 'array-contains', 'joined')),
  );
});

it.each([
  ['organiser', { maxPlayers: 14 }],
  ['organiser', { teams: { home: ['organiser'], away: ['joined'] } }],
  ['organiser', { score: { home: 1, away: 0 } }],
  ['organiser', { remindedAt: null }],
  ['joined', { organiserId: 'joined' }],
  ['invited', { joinedIds: arrayUnion('invited') }],
  ['waitlisted', { waitlistIds: ['waitlisted'] }],
  ['manager', { state: 'played' }],
])('denies role %s the match update %j', async (role, fields) => {
  await assertFails(updateDoc(doc(getDatabase(role), 'matches', matchId), fields));
});

it('denies creating a match', async () => {
  const reference = doc(getDatabase('outsider'), 'matches', createId());
  await assertFails(setDoc(reference, { organiserId: 'outsider', memberIds: ['outsider'] }));
});

it('denies the organiser deleting the match', async () => {
  await assertFails(deleteDoc(doc(getDatabase('organiser'), 'matches', matchId)));
});

it('denies creating a participation', async () => {
  const participation = { matchId, userId: 'outsider', status: 'joined' };
  await assertFails(setDoc(getParticipationReference('outsider', 'outsider'), participation));
});

it('denies a player updating their own participation', async () => {
  await assertFails(
    updateDoc(getParticipationReference('invited', 'invited'), { status: 'joined' }),
  );
});

it('denies a removed player deleting their own participation', async () => {
  await assertFails(deleteDoc(getParticipationReference('removed', 'removed')));
});
