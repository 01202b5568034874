import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { getFirestore } from 'firebase-admin/firestore';
import {
  collection,
  deleteDoc,
  doc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { createId, createTestUser, seedComplex, seedMatch } from '../../dev/factories/index.js';
import { updateDocument } from '../support/database.js';
import { setUpRulesTests } from '../support/setUpRulesTests.js';

const { getClientDatabase } = setUpRulesTests();
const JOINED_ROLES = ['organiser', 'joined', 'revoked'];
const EXCLUDED_ROLES = ['invited', 'waitlisted', 'former', 'manager', 'outsider'];
const users = { signedOut: null };
let match;

beforeAll(async () => {
  for (const role of [...JOINED_ROLES, ...EXCLUDED_ROLES]) {
    users[role] = await createTestUser();
  }
  match = await seedMatch({
    complex: await seedComplex({ managerId: users.manager.id }),
    organiser: users.organiser,
    joined: [users.joined, users.revoked, users.former],
    invited: [users.invited],
    waitlisted: [users.waitlisted],
  });
  await sendMessage(users.former);
  await updateDocument(`matches/${match.id}`, {
    joinedIds: match.joinedIds.filter(userId => userId !== users.former.id),
    memberIds: match.memberIds.filter(userId => userId !== users.former.id),
  });
  await getFirestore().doc(`revokedAccounts/${users.revoked.id}`).set({ reason: 'disabled' });
});

function getMessages(user, matchId = match.id) {
  return collection(getClientDatabase(user), 'matches', matchId, 'messages');
}

async function sendMessage(user, fields = {}, { id = createId(), matchId = match.id } = {}) {
  const reference = doc(getMessages(user, matchId), id);
  await setDoc(reference, {
    matchId,
    senderId: user.id,
    body: 'Who has the bibs?',
    clientId: id,
    sentAt: serverTimestamp(),
    ...fields,
  });
  return reference;
}

describe('reading', () => {
  it('allows a joined player', async () => {
    await assertSucceeds(getDocs(getMessages(users.joined)));
  });

  it.each([...EXCLUDED_ROLES, 'signedOut'])('denies the %s user', async role => {
    await assertFails(getDocs(getMessages(users[role])));
  });
});

describe('creating', () => {
  it.each([
    ['1 character', 'a'],
    ['1,000 characters', 'a'.repeat(1000)],
    ['1,000 UTF-16 code units of emoji', '😀'.repeat(500)],
    ['line breaks', 'One\n\nTwo'],
  ])('allows a body of %s', async (_, body) => {
    await assertSucceeds(sendMessage(users.joined, { body }));
  });

  it.each([
    ['a forged senderId', () => ({ senderId: users.organiser.id })],
    ['a client-chosen sentAt', () => ({ sentAt: new Date() })],
    ['1,001 characters', () => ({ body: 'a'.repeat(1001) })],
    ['an empty body', () => ({ body: '' })],
    ['a body of white space', () => ({ body: ' \n\t\u00a0\u3000' })],
    ['a body that is not a string', () => ({ body: ['text'] })],
    ['an extra field', () => ({ isPinned: true })],
    ['another matchId', () => ({ matchId: 'other' })],
    ['a clientId that differs from the document id', () => ({ clientId: 'other' })],
  ])('denies %s', async (_, getFields) => {
    await assertFails(sendMessage(users.joined, getFields()));
  });

  it.each([...EXCLUDED_ROLES, 'revoked'])('denies the %s user', async role => {
    await assertFails(sendMessage(users[role]));
  });

  it.each(['played', 'closed'])('allows a message in a %s match', async state => {
    const { id: matchId } = await seedMatch({ organiser: users.joined, state });
    await assertSucceeds(sendMessage(users.joined, {}, { matchId }));
  });

  it('denies a message in a cancelled match, which stays readable', async () => {
    const { id: matchId } = await seedMatch({ organiser: users.joined, state: 'cancelled' });
    await assertFails(sendMessage(users.joined, {}, { matchId }));
    await assertSucceeds(getDocs(getMessages(users.joined, matchId)));
  });
});

describe('changing', () => {
  it('denies the sender an edit', async () => {
    await assertFails(updateDoc(await sendMessage(users.joined), { body: 'Edited' }));
  });

  it('denies the sender a second write under the same clientId', async () => {
    const { id } = await sendMessage(users.joined);
    await assertFails(sendMessage(users.joined, {}, { id }));
  });

  it('denies the sender a deletion', async () => {
    await assertFails(deleteDoc(await sendMessage(users.joined)));
  });
});
