import { object } from 'yup';
import { createIdField, DAY_MS, hasStarted, LIMITS } from '../common/index.js';

const APP_INVITE_LIFETIME_MS = 30 * DAY_MS;

export const createAppInviteSchema = object({ matchId: createIdField().nullable() });

export function getAppInviteExpiry(match, now) {
  return match ? match.startsAt : now + APP_INVITE_LIFETIME_MS;
}

/**
 * Returns "expired", "used-up", or null when the code can be accepted.
 * A `userId` that already accepted the code takes no further use.
 */
export function getAppInviteErrorVariant({ invite, match, userId }, now) {
  if (now >= invite.expiresAt || (match && hasStarted(match, now))) {
    return 'expired';
  }
  const { acceptedIds } = invite;
  return acceptedIds.length >= LIMITS.maxInviteCodeUses && !acceptedIds.includes(userId)
    ? 'used-up'
    : null;
}

export function findUsableAppInvite(invites, now) {
  return invites.find(invite => !getAppInviteErrorVariant({ invite }, now)) ?? null;
}

/** When false, the code only makes a friendship. `participation` is the recipient's, if known. */
export function canInviteByCode({ invite, match, participation }) {
  return (
    match?.state === 'upcoming' &&
    match.joinedIds.includes(invite.inviterId) &&
    participation?.status !== 'removed'
  );
}
