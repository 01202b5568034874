import {
  collection,
  doc,
  getDocFromServer,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
} from 'firebase/firestore';

const PAGE_SIZE = 50;
const QUERY_KEY_PREFIX = 'messages/';
const PERMANENT_ERROR_CODES = ['permission-denied', 'invalid-argument'];

function getMessagesCollection(firestore, matchId) {
  return collection(firestore, 'matches', matchId, 'messages');
}

export function getMessagesQuery(matchId) {
  return {
    key: QUERY_KEY_PREFIX + matchId,
    pageSize: PAGE_SIZE,
    createQuery: firestore =>
      query(getMessagesCollection(firestore, matchId), orderBy('sentAt', 'desc')),
  };
}

/** Returns the `matchId` of a key from `getMessagesQuery`, or null for any other query's key. */
export function parseMessagesQueryKey(key) {
  return key.startsWith(QUERY_KEY_PREFIX) ? key.slice(QUERY_KEY_PREFIX.length) : null;
}

export function createClientId({ firestore }, matchId) {
  return doc(getMessagesCollection(firestore, matchId)).id;
}

/** Resolves to false when `request` is refused for good, and rejects when a retry may succeed. */
async function resolveUnlessRefused(request) {
  try {
    return await request;
  } catch (error) {
    if (PERMANENT_ERROR_CODES.includes(error.code)) {
      return false;
    }
    throw error;
  }
}

/** Resolves to whether the server holds the message, and rejects when a retry may succeed. */
export async function deliverMessage({ firestore }, { matchId, senderId, body, clientId }) {
  const reference = doc(getMessagesCollection(firestore, matchId), clientId);
  const message = { matchId, senderId, body, clientId, sentAt: serverTimestamp() };
  // Unlike `setDoc`, a transaction never waits in the SDK's own queue, which outlives sign-out.
  const write = runTransaction(
    firestore,
    async transaction => Boolean(transaction.set(reference, message)),
    { maxAttempts: 1 },
  );
  if (await resolveUnlessRefused(write)) {
    return true;
  }
  // Rules refuse a repeat after a lost acknowledgement exactly as they refuse lost access.
  return resolveUnlessRefused(getDocFromServer(reference).then(snapshot => snapshot.exists()));
}
