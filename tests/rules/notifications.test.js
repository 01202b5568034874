import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { getFirestore } from 'firebase-admin/firestore';
import { collection, deleteDoc, doc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { createTestUsers } from '../../dev/factories/index.js';
import { setUpRulesTests } from '../support/setUpRulesTests.js';

const { getClientDatabase } = setUpRulesTests();
const NOTIFICATION = { type: 'friendRequest', createdAt: new Date(), readAt: null };
let owner, otherPlayer;

beforeEach(async () => {
  [owner, otherPlayer] = await createTestUsers(2);
  await getFirestore().doc(`profiles/${owner.id}/notifications/first`).set(NOTIFICATION);
});

function getInbox(user) {
  return collection(getClientDatabase(user), 'profiles', owner.id, 'notifications');
}

function updateNotification(user, fields = {}) {
  return updateDoc(doc(getInbox(user), 'first'), { readAt: new Date(), ...fields });
}

it('allows the owner to list their notifications', async () => {
  await assertSucceeds(getDocs(getInbox(owner)));
});

it('denies another player the list', async () => {
  await assertFails(getDocs(getInbox(otherPlayer)));
});

it('allows the owner to set readAt', async () => {
  await assertSucceeds(updateNotification(owner));
});

it('denies another player setting readAt', async () => {
  await assertFails(updateNotification(otherPlayer));
});

it('denies a revoked owner setting readAt', async () => {
  await getFirestore().doc(`revokedAccounts/${owner.id}`).set({ reason: 'disabled' });
  await assertFails(updateNotification(owner));
});

it('denies a readAt that is not a timestamp', async () => {
  await assertFails(updateNotification(owner, { readAt: 'now' }));
});

it('denies the owner changing another field', async () => {
  await assertFails(updateNotification(owner, { type: 'freeGameEarned' }));
});

it('denies the owner creating a notification', async () => {
  await assertFails(setDoc(doc(getInbox(owner), 'second'), NOTIFICATION));
});

it('denies the owner deleting a notification', async () => {
  await assertFails(deleteDoc(doc(getInbox(owner), 'first')));
});
