import { applyResultsIfDue } from '../awards/applyResultsIfDue.js';
import { getAutomaticPlayedTime, isPastClosingTime } from '../domain/index.js';
import { runMatchTransaction } from '../matches/runMatchTransaction.js';
import { applyPlayedTransition } from './applyPlayedTransition.js';

async function applyClosedTransition(scope, { match, now }) {
  const pushes = await applyResultsIfDue(scope, { match, now });
  scope.transaction.update(scope.db.doc(`matches/${match.id}`), { state: 'closed' });
  return pushes;
}

/** Applies every transition that is due for `matchId`: upcoming to played, then played to closed. */
export async function advanceMatchState(context, matchId) {
  await runMatchTransaction(context, matchId, (scope, { match, now }) =>
    match.state === 'upcoming' && now >= getAutomaticPlayedTime(match)
      ? applyPlayedTransition(scope, { match, markedPlayedById: null, now })
      : [],
  );
  await runMatchTransaction(context, matchId, (scope, { match, now }) =>
    match.state === 'played' && isPastClosingTime(match, now)
      ? applyClosedTransition(scope, { match, now })
      : [],
  );
}
