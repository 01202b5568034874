import { createMatchPushes } from '../core/pushes.js';
import {
  createInvalidInputError,
  getRemainingInvitationCount,
  getRosterStatus,
  LIMITS,
  NOTIFICATION_TYPES,
} from '../domain/index.js';
import { getParticipationStatuses } from './participations.js';
import { writeRoster } from './writeRoster.js';

/**
 * Invites those of `userIds` who are not in the match yet. It reads, then writes, so call it
 * between the transaction's other reads and writes. The caller checks the inviter's right, blocks
 * and `isRosterOpen`. Removed players are skipped and returned as `removedIds`, unless
 * `canInviteRemoved` is true.
 */
export async function addInvitations(
  scope,
  { match, inviterId, userIds, canInviteRemoved = false, now },
) {
  const candidateIds = [...new Set(userIds)].filter(userId => !getRosterStatus(match, userId));
  const previousStatuses = await getParticipationStatuses(scope, match.id, candidateIds);
  const removedIds = candidateIds.filter(
    userId => !canInviteRemoved && previousStatuses.get(userId) === 'removed',
  );
  const invitedIds = candidateIds.filter(userId => !removedIds.includes(userId));
  if (invitedIds.length === 0) {
    return { invitedIds, removedIds, pushes: [] };
  }
  if (invitedIds.length > getRemainingInvitationCount(match)) {
    throw createInvalidInputError(
      'userIds',
      `A match can have up to ${LIMITS.maxOpenInvitations} unanswered invitations.`,
    );
  }

  // A returning player keeps their first inviter, which also keeps the tree free of cycles.
  const firstInviters = invitedIds
    .filter(userId => !previousStatuses.get(userId))
    .map(userId => [userId, inviterId]);
  writeRoster(scope, {
    match,
    actorId: inviterId,
    statusByUserId: Object.fromEntries(invitedIds.map(userId => [userId, 'invited'])),
    matchFields: {
      inviterByUserId: { ...match.inviterByUserId, ...Object.fromEntries(firstInviters) },
    },
    now,
  });
  const type = NOTIFICATION_TYPES.invitation;
  const pushes = createMatchPushes(invitedIds, { type, match, actorId: inviterId });
  return { invitedIds, removedIds, pushes };
}
