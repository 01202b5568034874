import { AWARDS } from '@five-side/functions/domain';
import {
  collection,
  doc,
  getDocFromServer,
  limit,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  where,
} from 'firebase/firestore';

// Voting lasts three days, so this covers the open votes of someone who plays daily.
const RECENT_MATCH_COUNT = 3;

// On a dead connection each attempt lasts until the SDK's 15-second request timeout.
const MAX_BALLOT_ATTEMPTS = 2;

// Once a match is played its `memberIds` are its players. The rules require that field in the query.
function createPastMatchesQuery(firestore, userId) {
  return query(
    collection(firestore, 'matches'),
    where('memberIds', 'array-contains', userId),
    where('state', 'in', ['played', 'closed']),
    orderBy('startsAt', 'desc'),
  );
}

export function getPastMatchesQuery(userId) {
  return {
    key: `pastMatches/${userId}`,
    pageSize: 20,
    createQuery: firestore => createPastMatchesQuery(firestore, userId),
  };
}

export function getRecentMatchesQuery(userId) {
  return {
    key: `recentMatches/${userId}`,
    createQuery: firestore =>
      query(createPastMatchesQuery(firestore, userId), limit(RECENT_MATCH_COUNT)),
  };
}

/**
 * Writes the three votes together. A transaction fails without a connection, where a batch would
 * stay pending. Resolves also when the voter's ballot is already stored.
 */
export async function submitBallot({ firestore }, { matchId, voterId, nomineeIdByAward }) {
  const getVoteReference = award => doc(firestore, 'awardVotes', `${matchId}_${voterId}_${award}`);
  try {
    await runTransaction(
      firestore,
      async transaction => {
        for (const award of AWARDS) {
          transaction.set(getVoteReference(award), {
            matchId,
            voterId,
            award,
            nomineeId: nomineeIdByAward[award],
            createdAt: serverTimestamp(),
          });
        }
      },
      { maxAttempts: MAX_BALLOT_ATTEMPTS },
    );
  } catch (error) {
    // After a lost acknowledgement the retry is denied as a second vote. Reading an absent vote is
    // denied too, so the read succeeds only if the ballot is stored.
    await getDocFromServer(getVoteReference(AWARDS[0])).catch(() => Promise.reject(error));
  }
}
