import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { getFirestore } from 'firebase-admin/firestore';
import {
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
import { createTestUser } from '../../dev/factories/index.js';
import { setUpRulesTests } from '../support/setUpRulesTests.js';

const { getClientDatabase } = setUpRulesTests();
const owner = { id: 'owner' };
const other = { id: 'other' };
const outsider = { id: 'outsider' };

const OWNER_READABLE_DOCUMENTS = [
  {
    path: 'friendships/other_owner',
    fields: { requesterId: 'other', memberIds: ['other', 'owner'], status: 'pending' },
    filter: where('memberIds', 'array-contains', 'owner'),
    deniedUser: outsider,
  },
  {
    path: 'communityLinks/owner_other',
    fields: { ownerId: 'owner', memberId: 'other', matchesTogether: 1 },
    filter: where('ownerId', '==', 'owner'),
    deniedUser: other,
  },
  {
    path: 'blocks/owner_other',
    fields: { ownerId: 'owner', blockedId: 'other' },
    filter: where('ownerId', '==', 'owner'),
    deniedUser: other,
  },
  {
    path: 'appInvites/K7RM4TQX',
    fields: { inviterId: 'owner', acceptedIds: ['other'] },
    filter: where('inviterId', '==', 'owner'),
    deniedUser: other,
  },
];

const SERVER_ONLY_DOCUMENTS = [
  { path: 'reports/report1', fields: { reporterId: 'owner', reportedId: 'other' } },
  { path: 'inviteCodeAttempts/owner', fields: { failureTimes: [] } },
  { path: 'revokedAccounts/other', fields: { reason: 'disabled' }, user: other },
];

const ALL_DOCUMENTS = [...OWNER_READABLE_DOCUMENTS, ...SERVER_ONLY_DOCUMENTS];

const getReference = (user, path) => doc(getClientDatabase(user), path);
const runQuery = (user, path, filter) =>
  getDocs(query(collection(getClientDatabase(user), path.split('/')[0]), filter));

beforeAll(async () => {
  await Promise.all([
    ...[owner, other, outsider].map(createTestUser),
    ...ALL_DOCUMENTS.map(({ path, fields }) => getFirestore().doc(path).set(fields)),
  ]);
});

describe.each(OWNER_READABLE_DOCUMENTS)('reads of $path', ({ path, filter, deniedUser }) => {
  it('allows the owner a get', async () => {
    await assertSucceeds(getDoc(getReference(owner, path)));
  });

  it(`denies user ${deniedUser.id} a get`, async () => {
    await assertFails(getDoc(getReference(deniedUser, path)));
  });

  it('denies a signed-out client a get', async () => {
    await assertFails(getDoc(getReference(null, path)));
  });

  it('allows the owner a query', async () => {
    await assertSucceeds(runQuery(owner, path, filter));
  });

  it(`denies user ${deniedUser.id} the same query`, async () => {
    await assertFails(runQuery(deniedUser, path, filter));
  });
});

it.each(SERVER_ONLY_DOCUMENTS)('denies a get of $path', async ({ path, user = owner }) => {
  await assertFails(getDoc(getReference(user, path)));
});

it('denies a query for the blocks against the caller', async () => {
  await assertFails(runQuery(other, 'blocks', where('blockedId', '==', 'other')));
});

it('denies a get of an absent block, so that a denial reveals no block', async () => {
  await assertFails(getDoc(getReference(other, 'blocks/outsider_other')));
});

describe.each(ALL_DOCUMENTS)('writes of $path', ({ path, fields, user = owner }) => {
  it('denies a create', async () => {
    await assertFails(setDoc(getReference(user, `${path}2`), fields));
  });

  it('denies an update', async () => {
    await assertFails(updateDoc(getReference(user, path), fields));
  });

  it('denies a delete', async () => {
    await assertFails(deleteDoc(getReference(user, path)));
  });
});
