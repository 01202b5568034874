import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { getFirestore } from 'firebase-admin/firestore';
import { collection, doc, getDoc, getDocs, query, updateDoc, where } from 'firebase/firestore';
import { createTestUser, seedBookableSlot, seedMatch } from '../../dev/factories/index.js';
import { setUpRulesTests } from '../support/setUpRulesTests.js';

const { getClientDatabase } = setUpRulesTests();
let manager, otherManager, player, complex, pitch, slot;

beforeAll(async () => {
  [manager, otherManager, player] = await Promise.all(
    ['manager', 'manager', 'player'].map(role => createTestUser({ role })),
  );
  ({ complex, pitch, slot } = await seedBookableSlot({ managerId: manager.id }));
  await seedMatch({ organiser: player, complex, pitch });
  await getFirestore().doc(`slotNotes/${slot.id}`).set({
    managerId: manager.id,
    complexId: complex.id,
    businessDate: slot.businessDate,
    note: 'Mr Diallo',
  });
});

function queryManagedDay(user, collectionName) {
  return getDocs(
    query(
      collection(getClientDatabase(user), collectionName),
      where('managerId', '==', manager.id),
      where('complexId', '==', complex.id),
      where('businessDate', '==', slot.businessDate),
    ),
  );
}

describe.each(['slotNotes', 'matches'])("a query for a day's %s", collectionName => {
  it('is allowed for the manager', async () => {
    await assertSucceeds(queryManagedDay(manager, collectionName));
  });

  it('is denied for a player', async () => {
    await assertFails(queryManagedDay(player, collectionName));
  });

  it("is denied for another complex's manager", async () => {
    await assertFails(queryManagedDay(otherManager, collectionName));
  });
});

it('allows the manager to read a slot note', async () => {
  await assertSucceeds(getDoc(doc(getClientDatabase(manager), 'slotNotes', slot.id)));
});

it('denies a player a slot note', async () => {
  await assertFails(getDoc(doc(getClientDatabase(player), 'slotNotes', slot.id)));
});

it.each([
  ['slotNotes', { note: 'Edited' }],
  ['slots', { status: 'blocked' }],
  ['pitches', { pricePerSlot: 1 }],
  ['complexes', { isPartner: true }],
  ['complexes', { pointsForFreeGame: 1 }],
])('denies the manager a direct write to %s of %j', async (collectionName, fields) => {
  const { id } = { slotNotes: slot, slots: slot, pitches: pitch, complexes: complex }[
    collectionName
  ];

  await assertFails(updateDoc(doc(getClientDatabase(manager), collectionName, id), fields));
});
