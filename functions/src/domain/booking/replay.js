import {
  addCalendarDays,
  formatTime,
  getCalendarDate,
  getCalendarDayOffset,
} from '../common/index.js';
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

/** Returns the default `startsAt` of a Replay, and the `businessDate` that holds it. */
export function getReplayTarget(match, now) {
  const startsAt = getReplayStartTime({ ...match, now });
  const dayCount = getCalendarDayOffset(startsAt, match.timezone, match.startsAt);
  return { startsAt, businessDate: addCalendarDays(match.businessDate, dayCount) };
}

/** Returns the free slot at `startsAt` on `pitchId`, else on another pitch, else undefined. */
export function findReplaySlot(slots, { startsAt, pitchId }) {
  const candidates = slots.filter(slot => slot.status === 'free' && slot.startsAt === startsAt);
  return candidates.find(slot => slot.pitchId === pitchId) ?? candidates[0];
}
