import { describeLoyaltyCost } from './describeLoyaltyCost';

it.each([
  [10, 50, 'A full match earns 2 free games', 'after 5 matches.'],
  [10, 30, 'A full match earns 3.3 free games', 'after 3 matches.'],
  [10, 100, 'A full match earns 1 free game between', 'after 10 matches.'],
  [1, 40, '4 full matches earn 1 free game', 'after 40 matches.'],
])('describes %d points a match and %d for a free game', (earned, required, cost, delay) => {
  const description = describeLoyaltyCost({ pointsPerMatch: earned, pointsForFreeGame: required });

  expect(description).toContain(cost);
  expect(description).toContain(delay);
});
