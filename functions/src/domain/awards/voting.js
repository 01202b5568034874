import { getClosingTime } from '../common/index.js';

export const AWARDS = ['butcher', 'boss', 'wall'];

export function isPlayedOrClosed({ state }) {
  return state === 'played' || state === 'closed';
}

export function hasResults(match) {
  return isPlayedOrClosed(match) && Boolean(match.resultsComputedAt);
}

export function isPastClosingTime(match, now) {
  return now >= getClosingTime(match);
}

/** firestore.rules enforces the same conditions on each vote. */
export function isVotingOpen(match, now) {
  return (
    match.state === 'played' &&
    match.joinedIds.length > 1 &&
    !hasResults(match) &&
    !isPastClosingTime(match, now)
  );
}

export function getPendingVoterIds(match) {
  return match.joinedIds.filter(userId => !match.voterIds.includes(userId));
}

/**
 * Returns what `userId` can do about the awards of `match`:
 * - `unavailable`: the match was not played, or `userId` did not play or played alone
 * - `open`: vote
 * - `submitted`: wait for the other voters
 * - `counting`: wait for the scheduled job, as the closing time has passed
 * - `results`: see the winners
 */
export function getVotingStatus(match, userId, now) {
  if (!isPlayedOrClosed(match) || !match.joinedIds.includes(userId)) {
    return 'unavailable';
  }
  if (hasResults(match)) {
    return 'results';
  }
  if (match.joinedIds.length === 1) {
    return 'unavailable';
  }
  if (!isVotingOpen(match, now)) {
    return 'counting';
  }
  return match.voterIds.includes(userId) ? 'submitted' : 'open';
}
