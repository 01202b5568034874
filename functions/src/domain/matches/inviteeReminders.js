import { HOUR_MS } from '../common/index.js';

export const INVITEE_REMINDER_INTERVAL_HOURS = 12;

/** The instant from which the organiser may remind the invited players again. */
export function getNextInviteeReminderTime({ remindedAt }) {
  return remindedAt ? remindedAt + INVITEE_REMINDER_INTERVAL_HOURS * HOUR_MS : 0;
}

export function canRemindInvitees(match, now) {
  return now >= getNextInviteeReminderTime(match);
}
