import { assertIsOrganiser, assertMatchNotCancelled } from '../domain/index.js';
import { runMatchTransaction } from './runMatchTransaction.js';

/** `runMatchTransaction` for the organiser of a match that is not cancelled. */
export function runOrganiserTransaction(context, matchId, callback) {
  return runMatchTransaction(context, matchId, (scope, { match, now }) => {
    assertIsOrganiser(match, context.userId);
    assertMatchNotCancelled(match);
    return callback(scope, { match, now });
  });
}
