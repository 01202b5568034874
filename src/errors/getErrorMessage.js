import { LIMITS } from '@five-side/functions/domain';

export const OFFLINE_MESSAGE = "You're offline. Reconnect and try again.";
const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Check your connection and try again.';

const MESSAGE_BY_REASON = {
  'invalid-input': "Something you entered isn't valid. Check it and try again.",
  'permission-denied': "You can't do that any more.",
  'not-found': "That's no longer available.",
  'slot-unavailable': 'This slot was just taken',
  'slot-started': 'This slot has already started. Pick a later one.',
  'price-changed': 'The price has just changed. Check the new price and confirm again.',
  'booking-limit-exceeded': `You already have ${LIMITS.maxUpcomingBookingsPerComplex} upcoming bookings at this complex. Play or cancel one first.`,
  'insufficient-points': "You don't have enough points for a free game here.",
  'cancellation-closed': "It's too late to cancel in the app. Call the complex instead.",
  'match-full': 'Match full',
  'match-started': 'This match has already started.',
  'match-not-started': "This match hasn't started yet.",
  'match-cancelled': 'This match was cancelled.',
  'invite-invalid': "This invite code isn't valid. Check it, or ask for a new link.",
  'has-upcoming-bookings':
    "This can't change while there are upcoming bookings. Cancel them or wait until they're played.",
  'rate-limited': "You've done that too often. Try again later.",
  'auth/user-disabled': 'This account has been disabled. Contact support for help.',
  'transaction-aborted': 'A lot is happening at once. Try again.',
};

const MESSAGE_BY_VARIANT = {
  'account-revoked': 'This account has been deleted or disabled.',
  'match-played': 'This match has been marked as played, so it can no longer be cancelled.',
  'friend-request': 'This request has been withdrawn.',
  'friend-requests': `You have ${LIMITS.maxPendingFriendRequests} friend requests waiting for an answer. Withdraw some first.`,
  'player-blocked': "You've blocked this player. Unblock them first.",
  expired: 'This invite has expired. Ask for a new link.',
  'used-up': `This invite has been used by ${LIMITS.maxInviteCodeUses} people already. Ask for a new link.`,
  'own-code': 'This is your own invite. Share it with your friends.',
  'invite-codes': `You've tried ${LIMITS.maxWrongInviteCodesPerHour} wrong codes. Try again in an hour.`,
  'not-organiser': 'Only the organiser can do that.',
  'not-invited': 'This invitation is no longer open.',
  'not-connected': "You can only invite friends and players you've met in a match.",
  'player-removed': 'Only the organiser can invite a removed player back.',
  'organiser-cannot-leave': 'Hand the match over or cancel it before you leave.',
  'invitee-reminder': 'You can send one reminder every 12 hours.',
};

/** Returns the domain reason of a callable's error, or the Firestore code of a refused write. */
export function getErrorReason(error) {
  return error.details?.reason ?? error.code;
}

/** Returns the sentence that the user sees for any error. */
export function getErrorMessage(error, unexpectedErrorMessage = UNEXPECTED_ERROR_MESSAGE) {
  return (
    error.details?.fieldMessage ??
    MESSAGE_BY_VARIANT[error.details?.variant] ??
    MESSAGE_BY_REASON[getErrorReason(error)] ??
    unexpectedErrorMessage
  );
}
