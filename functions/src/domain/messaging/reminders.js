import { getCancellationDeadline, HOUR_MS } from '../common/index.js';
import { isMatchFull } from '../matches/index.js';

export const REMINDER_TYPES = {
  matchStart: 'matchStart',
  cancellationDeadline: 'cancellationDeadline',
};

function getMatchReminders(match, userId) {
  const reminders = [];
  if (match.joinedIds.includes(userId) || match.waitlistIds.includes(userId)) {
    reminders.push({ type: REMINDER_TYPES.matchStart, time: match.startsAt - 3 * HOUR_MS, match });
  }
  if (match.organiserId === userId && !isMatchFull(match)) {
    const time = getCancellationDeadline(match) - 2 * HOUR_MS;
    reminders.push({ type: REMINDER_TYPES.cancellationDeadline, time, match });
  }
  return reminders;
}

/** Returns `{ type, time, match }` for each reminder that `userId` is still due after `now`. */
export function getPlannedReminders({ matches, userId, now }) {
  return matches
    .filter(match => match.state === 'upcoming')
    .flatMap(match => getMatchReminders(match, userId))
    .filter(reminder => reminder.time > now);
}
