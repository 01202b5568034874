import {
  assertMatchNotCancelled,
  DomainError,
  hasStarted,
  isPlayedOrClosed,
  matchIdSchema,
} from '../domain/index.js';
import { createManagerCallable } from '../manager/managerAccess.js';
import { runMatchTransaction } from '../matches/runMatchTransaction.js';
import { applyPlayedTransition } from './applyPlayedTransition.js';

function markMatchPlayed(context, { matchId }) {
  const { userId } = context;
  return runMatchTransaction(context, matchId, (scope, { match, now }) => {
    if (match.managerId !== userId) {
      throw new DomainError('permission-denied', `user ${userId} does not manage match ${matchId}`);
    }
    assertMatchNotCancelled(match);
    if (isPlayedOrClosed(match)) {
      return [];
    }
    if (!hasStarted(match, now)) {
      throw new DomainError(
        'match-not-started',
        `now (${now}) is before startsAt (${match.startsAt})`,
      );
    }
    return applyPlayedTransition(scope, { match, markedPlayedById: userId, now });
  });
}

export function createMarkMatchPlayed(dependencies) {
  return createManagerCallable(dependencies, { schema: matchIdSchema, handler: markMatchPlayed });
}
