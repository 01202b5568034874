import { canUseFreeGame, getFreeGamesPerMatch, getRemainingMatchCount } from './freeGames.js';

const PARTNER = { isPartner: true, pointsPerMatch: 10, pointsForFreeGame: 50 };

it.each([
  [49, false],
  [50, true],
  [120, true],
])('canUseFreeGame with %i of 50 points returns %s', (points, isExpected) => {
  expect(canUseFreeGame(PARTNER, points)).toBe(isExpected);
});

it('canUseFreeGame returns false while the complex is not a partner', () => {
  expect(canUseFreeGame({ ...PARTNER, isPartner: false }, 500)).toBe(false);
});

it('getFreeGamesPerMatch adds up the points of all players', () => {
  expect(getFreeGamesPerMatch(PARTNER, 10)).toBe(2);
});

it.each([
  [0, 5],
  [35, 2],
  [50, 0],
  [70, 0],
])('getRemainingMatchCount with %i points returns %i', (points, expectedCount) => {
  expect(getRemainingMatchCount(PARTNER, points)).toBe(expectedCount);
});
