import moment from 'moment-timezone';
import { closesNextDay } from '../booking/index.js';

const MINUTES_PER_DAY = 24 * 60;

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** Formats an ISO weekday (1 is Monday) with a moment format string. */
export function formatWeekday(weekday, format = 'dddd') {
  return moment.utc(0).isoWeekday(weekday).format(format);
}

function getMinuteOfDay(wallTime) {
  return moment.duration(wallTime).asMinutes();
}

function getOpenMinutes(hours) {
  const dayOffsetMinutes = closesNextDay(hours) ? MINUTES_PER_DAY : 0;
  return getMinuteOfDay(hours.closesAt) + dayOffsetMinutes - getMinuteOfDay(hours.opensAt);
}

/** The slots of one pitch on a day with no clock change. */
export function countDailySlots(hours, slotDurationMinutes) {
  return Math.floor(getOpenMinutes(hours) / slotDurationMinutes);
}

export function countWeeklySlots({ weeklyHours, slotDurationMinutes }) {
  return weeklyHours.reduce((sum, hours) => sum + countDailySlots(hours, slotDurationMinutes), 0);
}

/** Returns why one entry of `weeklyHours` is invalid, in the manager's words, or null. */
export function getHoursErrorMessage(hours, weeklyHours) {
  const weekdayName = formatWeekday(hours.weekday);
  if (weeklyHours.filter(({ weekday }) => weekday === hours.weekday).length > 1) {
    return `${weekdayName} is listed twice.`;
  }
  const nextHours = weeklyHours.find(({ weekday }) => weekday === (hours.weekday % 7) + 1);
  if (nextHours && closesNextDay(hours) && hours.closesAt > nextHours.opensAt) {
    return `${weekdayName} closes after ${formatWeekday(nextHours.weekday)} opens at ${nextHours.opensAt}.`;
  }
  return null;
}
