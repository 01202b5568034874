// Writes the two input files of scripts/buildStreetTiles.js for the seeded complexes in Montevideo,
// from the OpenStreetMap extract in @mapbox/mvt-fixtures. See docs/map-tiles.md.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { SAMPLE_COMPLEXES } from '../seed/sampleComplexes.js';

const [dataDirectory] = process.argv.slice(2);
const extractDirectory = join(
  dataDirectory,
  'node_modules/@mapbox/mvt-fixtures/real-world/osm-qa-montevideo',
);

function readTileFeatures(fileName) {
  const [zoom, column, row] = fileName.match(/\d+/g).map(Number);
  const { osm } = new VectorTile(new PbfReader(readFileSync(join(extractDirectory, fileName))))
    .layers;
  return Array.from({ length: osm.length }, (_, index) =>
    osm.feature(index).toGeoJSON(column, row, zoom),
  );
}

const features = readdirSync(extractDirectory).flatMap(readTileFeatures);
const positionLines = SAMPLE_COMPLEXES.filter(({ city }) => city === 'Montevideo').map(
  ({ lat, lng, name }) => `${lat}, ${lng} # ${name}\n`,
);
writeFileSync(
  join(dataDirectory, 'export.geojson'),
  JSON.stringify({ type: 'FeatureCollection', features }),
);
writeFileSync(join(dataDirectory, 'positions.txt'), positionLines.join(''));
