import fc from 'fast-check';
import { toMinorUnits } from '../common/index.js';
import { getCostShares } from './getCostShares.js';

it('divides 80.00 among 9 as eight of 8.89 and one of 8.88', () => {
  expect(getCostShares(80, 9)).toEqual([...Array(8).fill(8.89), 8.88]);
});

it('returns shares that add up exactly and differ by at most one minor unit', () => {
  fc.assert(
    fc.property(fc.nat(1_000_000), fc.integer({ min: 1, max: 14 }), (minorUnits, playerCount) => {
      const shares = getCostShares(minorUnits / 100, playerCount).map(toMinorUnits);

      expect(shares.reduce((sum, share) => sum + share)).toBe(minorUnits);
      expect(Math.max(...shares) - Math.min(...shares)).toBeLessThanOrEqual(1);
    }),
    { seed: 1 },
  );
});
