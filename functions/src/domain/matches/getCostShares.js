import { fromMinorUnits, toMinorUnits } from '../common/index.js';

/** Returns one amount per player, largest first. The amounts add up to `price` exactly. */
export function getCostShares(price, playerCount) {
  const minorUnits = toMinorUnits(price);
  const baseShare = Math.floor(minorUnits / playerCount);
  const remainder = minorUnits % playerCount;
  return Array.from({ length: playerCount }, (_, index) =>
    fromMinorUnits(index < remainder ? baseShare + 1 : baseShare),
  );
}
