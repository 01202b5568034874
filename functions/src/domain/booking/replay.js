import { addCalendarDays, formatTime, getCalendarDate } from '../common/index.js';
import { parseWallTime } from './openingHours.js';

/** The first future occurrence of the same local weekday and time, a week or more after `startsAt`. */
export function getReplayStartTime({ startsAt, timezone, now }) {
  const wallTime = formatTime(startsAt, timezone);
  let calendarDate = getCalendarDate(startsAt, timezone);
  let replayStartTime;
  do {
    calendarDate = addCalendarDays(calendarDate, 7);
    replayStartTime = parseWallTime(calendarDate, wallTime, timezone);
  } while (replayStartTime <= now);
  return replayStartTime;
}
