import { hasStarted } from '../common/index.js';

/** A match in progress is left to finish: cancelling it would record a no-show. */
export function isCancelledByManagerDeletion(match, now) {
  return match.state === 'upcoming' && !hasStarted(match, now);
}
