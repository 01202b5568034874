import { createCallable } from '../core/createCallable.js';
import { assertRosterOpen, DomainError, getRosterStatus, matchIdSchema } from '../domain/index.js';
import { getParticipationStatus } from './participations.js';
import { runMatchTransaction } from './runMatchTransaction.js';
import { writeRoster } from './writeRoster.js';

function leaveMatch(context, { matchId }) {
  const { userId } = context;
  return runMatchTransaction(context, matchId, async (scope, { match, now }) => {
    if (!getRosterStatus(match, userId)) {
      if (await getParticipationStatus(scope, matchId, userId)) {
        return [];
      }
      throw new DomainError('permission-denied', `userId ${userId} has no participation`);
    }
    assertRosterOpen(match, now);
    if (userId === match.organiserId) {
      throw new DomainError('permission-denied', `userId ${userId} is the organiserId`, {
        variant: 'organiser-cannot-leave',
      });
    }
    const statusByUserId = { [userId]: 'left' };
    return writeRoster(scope, { match, actorId: userId, statusByUserId, now });
  });
}

export function createLeaveMatch(dependencies) {
  return createCallable(dependencies, { schema: matchIdSchema, handler: leaveMatch });
}
