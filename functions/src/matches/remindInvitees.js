import { createCallable } from '../core/createCallable.js';
import { createMatchPushes } from '../core/pushes.js';
import {
  assertRosterOpen,
  canRemindInvitees,
  DomainError,
  INVITEE_REMINDER_INTERVAL_HOURS,
  matchIdSchema,
  NOTIFICATION_TYPES,
} from '../domain/index.js';
import { findBlockedIds } from '../moderation/findBlockedIds.js';
import { runOrganiserTransaction } from './runOrganiserTransaction.js';

function remindInvitees(context, { matchId }) {
  const actorId = context.userId;
  return runOrganiserTransaction(context, matchId, async (scope, { match, now }) => {
    assertRosterOpen(match, now);
    if (!canRemindInvitees(match, now)) {
      throw new DomainError(
        'rate-limited',
        `remindedAt (${match.remindedAt}) is less than ${INVITEE_REMINDER_INTERVAL_HOURS} hours ago`,
        { variant: 'invitee-reminder' },
      );
    }
    if (match.invitedIds.length === 0) {
      return [];
    }
    const blockedIds = await findBlockedIds(scope, actorId, match.invitedIds);
    scope.transaction.update(scope.db.doc(`matches/${matchId}`), { remindedAt: new Date(now) });
    return createMatchPushes(
      match.invitedIds.filter(userId => !blockedIds.includes(userId)),
      { type: NOTIFICATION_TYPES.invitationReminder, match, actorId },
    );
  });
}

export function createRemindInvitees(dependencies) {
  return createCallable(dependencies, { schema: matchIdSchema, handler: remindInvitees });
}
