import { findOpeningInterval } from '../booking/index.js';
import { addCalendarDays } from '../common/index.js';

/** New hours can move a night-time booking to the business date before or after its own. */
export function isWithinOpeningHours(complex, { businessDate, startsAt, endsAt }) {
  return [0, -1, 1].some(dayOffset => {
    const interval = findOpeningInterval(complex, addCalendarDays(businessDate, dayOffset));
    return interval && interval.openingTime <= startsAt && endsAt <= interval.closingTime;
  });
}
