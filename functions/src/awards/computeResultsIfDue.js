import { runMatchTransaction } from '../matches/runMatchTransaction.js';
import { applyResultsIfDue } from './applyResultsIfDue.js';

/** Runs `applyResultsIfDue` in its own transaction. Safe to repeat, and for a match in any state. */
export function computeResultsIfDue(context, matchId) {
  return runMatchTransaction(context, matchId, applyResultsIfDue);
}
