import { seedComplex, seedPitch } from '../factories/index.js';
import { SAMPLE_COMPLEXES } from './sampleComplexes.js';

async function seedComplexWithPitches({ pitches: samplePitches, ...fields }) {
  const minPrice = Math.min(...samplePitches.map(pitch => pitch.pricePerSlot));
  const complex = await seedComplex({ ...fields, minPrice });
  return Promise.all(
    samplePitches.map(async (pitchFields, index) => ({
      complex,
      pitch: await seedPitch({ complex, id: `${complex.id}-${index + 1}`, ...pitchFields }),
    })),
  );
}

/** Writes the complexes and their pitches, and returns one `{ complex, pitch }` per pitch. */
export async function seedComplexes() {
  return (await Promise.all(SAMPLE_COMPLEXES.map(seedComplexWithPitches))).flat();
}
