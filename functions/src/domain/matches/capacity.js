import { formatCount, LIMITS } from '../common/index.js';

export function getRemainingCapacity({ maxPlayers, joinedIds }) {
  return Math.max(0, maxPlayers - joinedIds.length);
}

export function isMatchFull(match) {
  return getRemainingCapacity(match) === 0;
}

/** The lowest value to which the organiser may set `maxPlayers`. */
export function getMinimumCapacity({ joinedIds }) {
  return Math.max(LIMITS.minPlayers, joinedIds.length);
}

export function getRemainingInvitationCount({ invitedIds }) {
  return Math.max(0, LIMITS.maxOpenInvitations - invitedIds.length);
}

/** Returns "3 places left", "1 place left" or "Match full". */
export function formatRemainingCapacity(remainingCapacity) {
  return remainingCapacity === 0 ? 'Match full' : `${formatCount(remainingCapacity, 'place')} left`;
}
