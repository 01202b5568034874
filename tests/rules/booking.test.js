import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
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
import { createTestUser, seedComplex, seedMatch } from '../../dev/factories/index.js';
import { setUpRulesTests } from '../support/setUpRulesTests.js';

const { getClientDatabase } = setUpRulesTests();
const users = {};
let match;

function getReference(user, collectionName, idField) {
  return doc(getClientDatabase(user), collectionName, match[idField]);
}

beforeAll(async () => {
  users.manager = await createTestUser({ role: 'manager' });
  users.organiser = await createTestUser();
  users.guest = await createTestUser();
  const complex = await seedComplex({ managerId: users.manager.id });
  match = await seedMatch({ organiser: users.organiser, joined: [users.guest], complex });
});

describe.each([
  ['complexes', 'complexId'],
  ['pitches', 'pitchId'],
  ['slots', 'slotId'],
])('reading %s', (collectionName, idField) => {
  it('is allowed for a signed-in user', async () => {
    await assertSucceeds(getDoc(getReference({ id: 'outsider' }, collectionName, idField)));
  });

  it('is denied for a signed-out client', async () => {
    await assertFails(getDoc(getReference(null, collectionName, idField)));
  });
});

describe('reading bookings', () => {
  function queryOrganiserBookings(user) {
    const bookings = collection(getClientDatabase(user), 'bookings');
    return getDocs(query(bookings, where('organiserId', '==', users.organiser.id)));
  }

  it('is allowed for the organiser', async () => {
    await assertSucceeds(getDoc(getReference(users.organiser, 'bookings', 'id')));
    await assertSucceeds(queryOrganiserBookings(users.organiser));
  });

  it('is denied for a joined player', async () => {
    await assertFails(getDoc(getReference(users.guest, 'bookings', 'id')));
    await assertFails(queryOrganiserBookings(users.guest));
  });
});

describe.each([
  ['complexes', 'complexId', { isPartner: true }],
  ['pitches', 'pitchId', { pricePerSlot: 1 }],
  ['slots', 'slotId', { status: 'free' }],
  ['bookings', 'id', { usedFreeGame: true }],
])('writing %s', (collectionName, idField, fields) => {
  it.each(['organiser', 'manager'])('is denied for the %s', async role => {
    const reference = getReference(users[role], collectionName, idField);
    const ownerFields = { organiserId: users[role].id, managerId: users[role].id };
    await assertFails(setDoc(doc(reference.parent), { ...fields, ...ownerFields }));
    await assertFails(updateDoc(reference, fields));
    await assertFails(deleteDoc(reference));
  });
});
