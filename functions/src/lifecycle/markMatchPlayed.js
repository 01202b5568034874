import { createCallable } from '../core/createCallable.js';
import { DomainError, hasStarted, isPlayedOrClosed, matchIdSchema } from '../domain/index.js';
import { applyPlayedTransition } from './applyPlayedTransition.js';
import { runMatchTransaction } from './runMatchTransaction.js';

function markMatchPlayed(context, { matchId }) {
  const { userId, profile, clock } = context;
  return runMatchTransaction(context, matchId, (scope, match) => {
    if (profile.role !== 'manager' || match.managerId !== userId) {
      throw new DomainError('permission-denied', `user ${userId} does not manage match ${matchId}`);
    }
    if (match.state === 'cancelled') {
      throw new DomainError('match-cancelled', `match ${matchId} is cancelled`);
    }
    if (isPlayedOrClosed(match)) {
      return [];
    }
    const now = clock.now();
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
  return createCallable(dependencies, { schema: matchIdSchema, handler: markMatchPlayed });
}
