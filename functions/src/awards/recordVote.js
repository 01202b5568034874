import { FieldValue } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { createContext } from '../core/createContext.js';
import { AWARDS, REGION } from '../domain/index.js';
import { computeResultsIfDue } from './computeResultsIfDue.js';

async function recordVote(context, { matchId, voterId, award }) {
  // The rules accept only whole ballots. Handling one vote of each avoids three contending runs.
  if (award !== AWARDS.at(-1)) {
    return;
  }
  await context.db.doc(`matches/${matchId}`).update({ voterIds: FieldValue.arrayUnion(voterId) });
  await computeResultsIfDue(context, matchId);
}

export function createRecordVote(dependencies) {
  const options = { region: REGION, document: 'awardVotes/{voteId}', retry: true };
  return onDocumentCreated(options, event =>
    recordVote(createContext(dependencies), event.data.data()),
  );
}
