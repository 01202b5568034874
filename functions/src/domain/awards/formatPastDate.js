import { formatInTimezone, formatRelativeDay } from '../common/index.js';

/** Returns "Today", "Yesterday", "5 Jan" or, in another year than `now`, "1 Dec 2026". */
export function formatPastDate(time, timezone, now) {
  const isCurrentYear =
    formatInTimezone(time, timezone, 'YYYY') === formatInTimezone(now, timezone, 'YYYY');
  return formatRelativeDay(time, timezone, now, isCurrentYear ? 'D MMM' : 'D MMM YYYY');
}
