export function getPointsEarnedPerMatch(complex) {
  return complex.isPartner ? complex.pointsPerMatch : 0;
}

/** Returns how many free games `points` can pay for at `complex` today. */
export function getFreeGameCount(complex, points) {
  return complex.isPartner ? Math.floor(points / complex.pointsForFreeGame) : 0;
}

export function canUseFreeGame(complex, points) {
  return getFreeGameCount(complex, points) > 0;
}

/** Returns the free games that `playerCount` players earn together in one match, unrounded. */
export function getFreeGamesPerMatch(complex, playerCount) {
  return (playerCount * complex.pointsPerMatch) / complex.pointsForFreeGame;
}

/** Returns the matches left to play at a partner complex before `points` pay for a free game. */
export function getRemainingMatchCount(complex, points) {
  return Math.max(0, Math.ceil((complex.pointsForFreeGame - points) / complex.pointsPerMatch));
}
