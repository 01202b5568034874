import moment from 'moment-timezone';
import {
  addCalendarDays,
  getCalendarDate,
  hasStarted,
  LIMITS,
  MINUTE_MS,
} from '../common/index.js';

/** moment moves a skipped wall time forward and takes the first occurrence of a repeated one. */
export function parseWallTime(calendarDate, wallTime, timezone) {
  return moment.tz(`${calendarDate}T${wallTime}`, timezone).valueOf();
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getIsoWeekday(calendarDate) {
  return moment.utc(calendarDate).isoWeekday();
}

export function closesNextDay({ opensAt, closesAt }) {
  return closesAt <= opensAt;
}

function getOpeningInterval({ businessDate, timezone, opensAt, closesAt }) {
  const closingDate = closesNextDay({ opensAt, closesAt })
    ? addCalendarDays(businessDate, 1)
    : businessDate;
  return {
    openingTime: parseWallTime(businessDate, opensAt, timezone),
    closingTime: parseWallTime(closingDate, closesAt, timezone),
  };
}

/** Returns the input of `generateSlotTimes` for one date, or null when the complex does not open. */
function findOpeningHours({ slotTemplate, timezone }, businessDate) {
  const weekday = getIsoWeekday(businessDate);
  const hours = slotTemplate?.weeklyHours.find(entry => entry.weekday === weekday);
  if (!hours) {
    return null;
  }
  const { slotDurationMinutes } = slotTemplate;
  return { ...hours, businessDate, timezone, slotDurationMinutes };
}

/** Returns `{ openingTime, closingTime }` for one date, or null when the complex does not open. */
export function findOpeningInterval(complex, businessDate) {
  const hours = findOpeningHours(complex, businessDate);
  return hours && getOpeningInterval(hours);
}

/** Slots follow each other in elapsed minutes, and an incomplete last slot is dropped. */
export function generateSlotTimes({ slotDurationMinutes, ...hours }) {
  const { openingTime, closingTime } = getOpeningInterval(hours);
  const duration = slotDurationMinutes * MINUTE_MS;
  const slotCount = Math.floor((closingTime - openingTime) / duration);
  return Array.from({ length: Math.max(slotCount, 0) }, (_, index) => ({
    startsAt: openingTime + index * duration,
    endsAt: openingTime + (index + 1) * duration,
  }));
}

/** Returns the slot times that the complex's template gives for one business date. */
export function getTemplateSlotTimes(complex, businessDate) {
  const hours = findOpeningHours(complex, businessDate);
  if (!hours) {
    return [];
  }
  // A closing time that a clock change skips can move past the next day's opening time.
  const nextInterval = findOpeningInterval(complex, addCalendarDays(businessDate, 1));
  const nextOpeningTime = nextInterval?.openingTime ?? Infinity;
  return generateSlotTimes(hours).filter(({ endsAt }) => endsAt <= nextOpeningTime);
}

/** A day that closes after midnight stays the current business date until it closes. */
export function getCurrentBusinessDate(complex, now) {
  const calendarDate = getCalendarDate(now, complex.timezone);
  const previousDate = addCalendarDays(calendarDate, -1);
  const previousInterval = findOpeningInterval(complex, previousDate);
  return previousInterval && now < previousInterval.closingTime ? previousDate : calendarDate;
}

function listBusinessDates(complex, now, dateCount) {
  const firstDate = getCurrentBusinessDate(complex, now);
  return Array.from({ length: dateCount }, (_, index) => addCalendarDays(firstDate, index));
}

export function getBookableDates(complex, now) {
  return listBusinessDates(complex, now, LIMITS.bookableDateCount);
}

export function getGeneratedDates(complex, now) {
  return listBusinessDates(complex, now, LIMITS.generatedDateCount);
}

/** Returns the first bookable date whose hours still hold a future slot, else the current date. */
export function getFirstOpenDate(complex, now) {
  const dates = getBookableDates(complex, now);
  const hasFutureSlot = date =>
    getTemplateSlotTimes(complex, date).some(slot => !hasStarted(slot, now));
  return dates.find(hasFutureSlot) ?? dates[0];
}
