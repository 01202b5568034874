import { getFirestore } from 'firebase-admin/firestore';
import { parseSnapshot } from '../../functions/src/core/documents.js';

const COLLECTION_IDS = [
  'awardResults',
  'bookings',
  'communityLinks',
  'loyaltyBalances',
  'loyaltyLedger',
  'matches',
  'messages',
  'participations',
  'profiles',
  'slots',
];

/** Reads every document that the invariants compare, as arrays keyed by collection id. */
export async function readDatabaseState() {
  const entries = await Promise.all(
    COLLECTION_IDS.map(async collectionId => {
      const { docs } = await getFirestore().collectionGroup(collectionId).get();
      return [collectionId, docs.map(parseSnapshot)];
    }),
  );
  return Object.fromEntries(entries);
}
