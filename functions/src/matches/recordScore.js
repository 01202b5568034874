import { createCallable } from '../core/createCallable.js';
import { canRecordScore, DomainError, recordScoreSchema } from '../domain/index.js';
import { runOrganiserTransaction } from './runOrganiserTransaction.js';

function recordScore(context, { matchId, home, away }) {
  return runOrganiserTransaction(context, matchId, ({ db, transaction }, { match, now }) => {
    if (!canRecordScore(match, now)) {
      throw new DomainError('match-not-started', `match ${matchId} starts at ${match.startsAt}`);
    }
    transaction.update(db.doc(`matches/${matchId}`), { score: { home, away } });
  });
}

export function createRecordScore(dependencies) {
  return createCallable(dependencies, { schema: recordScoreSchema, handler: recordScore });
}
