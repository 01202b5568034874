import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { createTestUser } from '../../dev/factories/index.js';
import { setUpRulesTests } from '../support/setUpRulesTests.js';

const { getClientDatabase } = setUpRulesTests();
let player;

beforeAll(async () => {
  player = await createTestUser();
});

it('allows a signed-in user to read a profile', async () => {
  await assertSucceeds(getDoc(doc(getClientDatabase({ id: 'other' }), 'profiles', player.id)));
});

it('denies a signed-out client a profile', async () => {
  await assertFails(getDoc(doc(getClientDatabase(null), 'profiles', player.id)));
});

it('allows a profile query with limit 30', async () => {
  await assertSucceeds(
    getDocs(query(collection(getClientDatabase(player), 'profiles'), limit(30))),
  );
});

it('denies a profile query with limit 31', async () => {
  await assertFails(getDocs(query(collection(getClientDatabase(player), 'profiles'), limit(31))));
});

it('denies a profile query with no limit', async () => {
  await assertFails(getDocs(collection(getClientDatabase(player), 'profiles')));
});

it('denies a player setting their own role', async () => {
  await assertFails(
    updateDoc(doc(getClientDatabase(player), 'profiles', player.id), { role: 'manager' }),
  );
});

it('denies a new user creating their own profile', async () => {
  const reference = doc(getClientDatabase({ id: 'newUser' }), 'profiles', 'newUser');
  await assertFails(setDoc(reference, { displayName: 'New User', role: 'player' }));
});
