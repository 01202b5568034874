import { hasEnded, hasStarted } from '@five-side/functions/domain';

/** Returns the main action that a day entry offers at `now`, or null. */
export function getEntryAction(entry, now) {
  if (entry.match) {
    return entry.status === 'booked' && hasStarted(entry, now) ? 'markPlayed' : null;
  }
  if (entry.status === 'closed' || hasEnded(entry, now)) {
    return null;
  }
  return entry.status === 'free' ? 'block' : 'unblock';
}
