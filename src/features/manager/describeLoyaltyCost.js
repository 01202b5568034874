import {
  formatCount,
  getFreeGamesPerMatch,
  getRemainingMatchCount,
  LIMITS,
} from '@five-side/functions/domain';

function describeFullMatch(rule) {
  const freeGameCount = getFreeGamesPerMatch(rule, LIMITS.defaultPlayers);
  return freeGameCount >= 1
    ? `A full match earns ${formatCount(Number(freeGameCount.toFixed(1)), 'free game')}`
    : `${formatCount(Number((1 / freeGameCount).toFixed(1)), 'full match earns', 'full matches earn')} 1 free game`;
}

/** Says what `{ pointsPerMatch, pointsForFreeGame }` costs the manager. */
export function describeLoyaltyCost(rule) {
  const matchCount = formatCount(getRemainingMatchCount(rule, 0), 'match', 'matches');
  return `${describeFullMatch(rule)} between ${LIMITS.defaultPlayers} players. Each can book a pitch for free after ${matchCount}.`;
}
