import { FieldValue } from 'firebase-admin/firestore';
import { parseSnapshot } from '../core/documents.js';
import { createMatchPushes } from '../core/pushes.js';
import {
  getPendingVoterIds,
  hasResults,
  isPastClosingTime,
  isPlayedOrClosed,
  NOTIFICATION_TYPES,
  tallyVotes,
} from '../domain/index.js';
import { findExistingUserIds } from '../lifecycle/findExistingUserIds.js';

async function areResultsDue(scope, match, now) {
  if (!isPlayedOrClosed(match) || hasResults(match)) {
    return false;
  }
  if (isPastClosingTime(match, now)) {
    return true;
  }
  const pendingVoterIds = await findExistingUserIds(scope, getPendingVoterIds(match));
  return pendingVoterIds.length === 0;
}

function writeResults({ db, transaction }, { matchId, results, playerIds, now }) {
  for (const result of results) {
    const { award, winnerId } = result;
    transaction.set(db.doc(`awardResults/${matchId}_${award}`), { matchId, ...result });
    if (playerIds.includes(winnerId)) {
      transaction.update(db.doc(`profiles/${winnerId}`), {
        [`awardCounts.${award}`]: FieldValue.increment(1),
      });
    }
  }
  transaction.update(db.doc(`matches/${matchId}`), {
    winnerByAward: Object.fromEntries(results.map(({ award, winnerId }) => [award, winnerId])),
    voteCountByAward: Object.fromEntries(results.map(({ award, votes }) => [award, votes])),
    resultsComputedAt: new Date(now),
  });
}

/**
 * Writes the results of `match` once everyone has voted or its closing time has passed, and returns
 * the pushes to send. It reads, then writes: call it before the transaction's other writes.
 */
export async function applyResultsIfDue(scope, { match, now }) {
  if (!(await areResultsDue(scope, match, now))) {
    return [];
  }
  const [votes, playerIds] = await Promise.all([
    scope.transaction.get(scope.db.collection('awardVotes').where('matchId', '==', match.id)),
    findExistingUserIds(scope, match.joinedIds),
  ]);
  const results = tallyVotes(votes.docs.map(parseSnapshot));
  writeResults(scope, { matchId: match.id, results, playerIds, now });
  return createMatchPushes(votes.empty ? [] : playerIds, {
    type: NOTIFICATION_TYPES.resultsReady,
    match,
  });
}
