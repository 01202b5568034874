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
import { createTestUsers, seedComplex, seedLoyaltyPoints } from '../../dev/factories/index.js';
import { readCollection } from '../support/database.js';
import { setUpRulesTests } from '../support/setUpRulesTests.js';

const { getClientDatabase } = setUpRulesTests();
let owner, manager;

beforeAll(async () => {
  [owner, manager] = await createTestUsers(2);
  const complex = await seedComplex({ isPartner: true, managerId: manager.id });
  await seedLoyaltyPoints({ user: owner, complex, points: 30 });
});

describe.each([
  ['loyaltyBalances', 'points'],
  ['loyaltyLedger', 'delta'],
])('%s', (collectionName, pointsField) => {
  let documentId;

  beforeAll(async () => {
    documentId = (await readCollection(collectionName))[0].id;
  });

  const getReference = (user, id = documentId) => doc(getClientDatabase(user), collectionName, id);

  const listOwnerDocuments = user =>
    getDocs(
      query(collection(getClientDatabase(user), collectionName), where('userId', '==', owner.id)),
    );

  it('allows the owner to read a document', async () => {
    await assertSucceeds(getDoc(getReference(owner)));
  });

  it("denies another user, even the complex's manager, a document", async () => {
    await assertFails(getDoc(getReference(manager)));
  });

  it('denies a signed-out client a document', async () => {
    await assertFails(getDoc(getReference(null)));
  });

  it('allows the owner to list their documents', async () => {
    await assertSucceeds(listOwnerDocuments(owner));
  });

  it("denies listing another user's documents", async () => {
    await assertFails(listOwnerDocuments(manager));
  });

  it('denies the owner creating a document', async () => {
    await assertFails(setDoc(getReference(owner, 'new'), { userId: owner.id, [pointsField]: 500 }));
  });

  it('denies the owner changing the points', async () => {
    await assertFails(updateDoc(getReference(owner), { [pointsField]: 500 }));
  });

  it('denies the owner deleting a document', async () => {
    await assertFails(deleteDoc(getReference(owner)));
  });
});
