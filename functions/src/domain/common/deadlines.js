import { HOUR_MS } from './time.js';

/** The last instant at which the organiser may cancel. */
export function getCancellationDeadline({ startsAt }) {
  return startsAt - 24 * HOUR_MS;
}

export function hasStarted({ startsAt }, now) {
  return now >= startsAt;
}

/** The instant from which the scheduled job marks an upcoming match as played. */
export function getAutomaticPlayedTime({ endsAt }) {
  return endsAt + HOUR_MS;
}

/** The instant at which voting ends and the match closes. */
export function getClosingTime({ endsAt }) {
  return endsAt + 72 * HOUR_MS;
}
