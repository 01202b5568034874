import { getCancellationDeadline, getClosingTime } from '../common/index.js';

export function canOrganiserCancel(match, now) {
  return match.state === 'upcoming' && now <= getCancellationDeadline(match);
}

/**
 * From the start time onwards, the manager's cancellation records a no-show. That stays possible
 * until the match closes, unless the manager has confirmed it with Mark played.
 */
export function canManagerCancel(match, now) {
  const isPlayedAutomatically = match.state === 'played' && !match.markedPlayedById;
  return match.state === 'upcoming' || (isPlayedAutomatically && now < getClosingTime(match));
}
