import { applyResultsIfDue } from '../awards/applyResultsIfDue.js';
import { getAutomaticPlayedTime, isPastClosingTime } from '../domain/index.js';
import { applyPlayedTransition } from './applyPlayedTransition.js';
import { runMatchTransaction } from './runMatchTransaction.js';

async function applyClosedTransition(scope, { match, now }) {
  const pushes = await applyResultsIfDue(scope, { match, now });
  scope.transaction.update(scope.db.doc(`matches/${match.id}`), { state: 'closed' });
  return pushes;
}

/** Applies every transition that is due for `matchId`: upcoming to played, then played to closed. */
export async function advanceMatchState(context, matchId) {
  const now = context.clock.now();
  await runMatchTransaction(context, matchId, (scope, match) =>
    match.state === 'upcoming' && now >= getAutomaticPlayedTime(match)
      ? applyPlayedTransition(scope, { match, markedPlayedById: null, now })
      : [],
  );
  await runMatchTransaction(context, matchId, (scope, match) =>
    match.state === 'played' && isPastClosingTime(match, now)
      ? applyClosedTransition(scope, { match, now })
      : [],
  );
}
