// Builds the street tiles around a list of positions. See docs/map-tiles.md.
import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { createStreetTiles } from './tiles/createStreetTiles.js';
import { InputError } from './tiles/InputError.js';
import { readFeatures, readPositions } from './tiles/readInputFiles.js';

const DEFAULT_OUTPUT_URL = new URL('../src/assets/map/streets.json', import.meta.url);
const USAGE =
  'Usage: node scripts/buildStreetTiles.js <export.geojson> <positions.txt> [output.json]';

async function buildStreetTiles(
  exportPath,
  positionsPath,
  outputPath = fileURLToPath(DEFAULT_OUTPUT_URL),
) {
  if (!positionsPath) {
    throw new InputError(USAGE);
  }
  const positions = await readPositions(positionsPath);
  const tiles = createStreetTiles(await readFeatures(exportPath), positions);
  const json = JSON.stringify(tiles);
  await writeFile(outputPath, json);
  console.log(
    `Wrote ${outputPath}. Positions: ${positions.length}, tiles: ${Object.keys(tiles).length}, bytes: ${Buffer.byteLength(json)}.`,
  );
}

try {
  await buildStreetTiles(...process.argv.slice(2));
} catch (error) {
  console.error(error instanceof InputError ? error.message : error);
  process.exitCode = 1;
}
