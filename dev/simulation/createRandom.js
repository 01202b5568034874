import { createHash } from 'node:crypto';

/** A pseudo-random generator: the same `seed` always gives the same sequence. */
export function createRandom(seed) {
  let drawCount = 0;

  function drawFraction() {
    drawCount += 1;
    return createHash('sha256').update(`${seed}:${drawCount}`).digest().readUInt32BE() / 2 ** 32;
  }

  /** Both bounds are inclusive. */
  function drawInteger(min, max) {
    return min + Math.floor(drawFraction() * (max - min + 1));
  }

  function pickItem(items) {
    return items[drawInteger(0, items.length - 1)];
  }

  return {
    drawInteger,
    pickItem,
    drawBoolean: probability => drawFraction() < probability,
    drawId: () => `id${drawInteger(0, 2 ** 32 - 1)}x${drawInteger(0, 2 ** 32 - 1)}`,
    pickSubset: (items, probability) => items.filter(() => drawFraction() < probability),
    pickWeighted: items => pickItem(items.flatMap(item => Array(item.weight).fill(item))),
  };
}
