import { createCallable } from '../core/createCallable.js';
import {
  assertIsInvited,
  assertRosterOpen,
  getRosterStatus,
  matchIdSchema,
} from '../domain/index.js';
import { runMatchTransaction } from './runMatchTransaction.js';
import { writeRoster } from './writeRoster.js';

/** If a place has opened meanwhile, `writeRoster` promotes the caller at once. */
function joinWaitlist(context, { matchId }) {
  const { userId } = context;
  return runMatchTransaction(context, matchId, (scope, { match, now }) => {
    assertRosterOpen(match, now);
    if (['waitlisted', 'joined'].includes(getRosterStatus(match, userId))) {
      return [];
    }
    assertIsInvited(match, userId);
    const statusByUserId = { [userId]: 'waitlisted' };
    return writeRoster(scope, { match, actorId: userId, statusByUserId, now });
  });
}

export function createJoinWaitlist(dependencies) {
  return createCallable(dependencies, { schema: matchIdSchema, handler: joinWaitlist });
}
