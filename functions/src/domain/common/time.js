import moment from 'moment-timezone';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

/** Formats epoch milliseconds in `timezone` with a moment format string. */
export function formatInTimezone(time, timezone, format) {
  return moment.tz(time, timezone).format(format);
}

/** Returns "20:00". */
export function formatTime(time, timezone) {
  return formatInTimezone(time, timezone, 'HH:mm');
}

/** Returns "Tue 9 Feb, 20:00". */
export function formatDateTime(time, timezone) {
  return formatInTimezone(time, timezone, 'ddd D MMM, HH:mm');
}

/** Returns the `YYYY-MM-DD` date of `time` in `timezone`. */
export function getCalendarDate(time, timezone) {
  return formatInTimezone(time, timezone, CALENDAR_DATE_FORMAT);
}

export function addCalendarDays(calendarDate, dayCount) {
  return moment.utc(calendarDate).add(dayCount, 'days').format(CALENDAR_DATE_FORMAT);
}

/** Formats a `YYYY-MM-DD` date with a moment format string. */
export function formatCalendarDate(calendarDate, format) {
  return moment.utc(calendarDate).format(format);
}

/** Returns 0 when `time` is today in `timezone`, 1 when it is tomorrow, -1 when it was yesterday. */
export function getCalendarDayOffset(time, timezone, now) {
  return moment
    .utc(getCalendarDate(time, timezone))
    .diff(moment.utc(getCalendarDate(now, timezone)), 'days');
}

/** Returns "Today", "Tomorrow", "Yesterday", or the date in `otherDayFormat`. */
export function formatRelativeDay(time, timezone, now, otherDayFormat = 'ddd D MMM') {
  const labelByOffset = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
  return (
    labelByOffset[getCalendarDayOffset(time, timezone, now)] ??
    formatInTimezone(time, timezone, otherDayFormat)
  );
}
