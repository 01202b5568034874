import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

// Latitude 0, longitude 0 is the corner of four tiles. 0.001° is 93 path units there.
const NORTH_WEST_KEY = '16383/16383';
const NORTH_EAST_KEY = '16384/16383';

function createFeature(type, coordinates, properties) {
  return { type: 'Feature', geometry: { type, coordinates }, properties };
}

function createRoad(properties, lat = 0.001, halfLength = 0.002) {
  const coordinates = [-halfLength, halfLength].map(lng => [lng, lat]);
  return createFeature('LineString', coordinates, properties);
}

function createDenseRoads(highway) {
  return Array.from({ length: 4000 }, (_, index) => createRoad({ highway }, 0.001 + index * 2e-6));
}

const STREET = createRoad({ highway: 'residential', name: 'Rue <Émile> & Zola' });

/** Runs the script on temporary files. `tiles` is null when it wrote nothing. */
function runScript({ features = [STREET], exportText, positionsText = '0, 0' }) {
  const directory = mkdtempSync(join(tmpdir(), 'tiles-'));
  const paths = ['export.geojson', 'positions.txt', 'tiles.json'].map(name =>
    join(directory, name),
  );
  writeFileSync(paths[0], exportText ?? JSON.stringify({ type: 'FeatureCollection', features }));
  writeFileSync(paths[1], positionsText);
  const { status, stderr } = spawnSync('node', ['scripts/buildStreetTiles.js', ...paths], {
    encoding: 'utf8',
  });
  const tiles = existsSync(paths[2]) ? JSON.parse(readFileSync(paths[2], 'utf8')) : null;
  rmSync(directory, { recursive: true });
  return { status, stderr, tiles };
}

describe('buildStreetTiles', () => {
  it('continues a street across a tile edge', () => {
    const { tiles } = runScript({});
    expect(tiles[NORTH_WEST_KEY].paths).toEqual({ street: 'M838 931l190 0' });
    expect(tiles[NORTH_EAST_KEY].paths).toEqual({ street: 'M-4 931l191 0' });
  });

  it('writes an empty tile where the export has nothing', () => {
    expect(runScript({}).tiles['16384/16384']).toEqual({ paths: {}, labels: [] });
  });

  it('labels a street once, with its name as written', () => {
    const labels = Object.values(runScript({}).tiles).flatMap(tile => tile.labels);
    expect(labels).toEqual([{ x: 0, y: 465, text: 'Rue <Émile> & Zola', angle: 0 }]);
  });

  it('leaves out proposed roads, points and features without geometry or properties', () => {
    const ignoredFeatures = [
      createRoad({ highway: 'proposed' }, 0.002),
      createRoad(null, 0.003),
      createFeature('Point', [0.001, 0.001], { highway: 'primary' }),
      { type: 'Feature', geometry: null, properties: { highway: 'primary' } },
    ];
    expect(runScript({ features: [STREET, ...ignoredFeatures] })).toEqual(runScript({}));
  });

  it('writes the tiles on both sides of the antimeridian', () => {
    const coordinates = [179.998, 180].map(lng => [lng, 0.001]);
    const features = [createFeature('LineString', coordinates, { highway: 'primary' })];
    const { tiles } = runScript({ features, positionsText: '0.005, 179.999' });
    expect(Object.keys(tiles)).toEqual(['32767/16383', '0/16383']);
  });

  it('drops service lanes from a tile that would exceed its size limit', () => {
    const { tiles } = runScript({ features: [STREET, ...createDenseRoads('service')] });
    expect(Object.keys(tiles[NORTH_EAST_KEY].paths)).toEqual(['street']);
  });

  it('reads a byte order mark, CRLF, comments and decimal commas', () => {
    const positionsText = '\ufeff# Complexes\r\n\r\n 0,0000 ; 0,0000 # Arena\r\n';
    expect(runScript({ positionsText })).toEqual(runScript({}));
  });

  it('reads quoted cells and empty cells, as a spreadsheet saves them', () => {
    expect(runScript({ positionsText: '"0.0","0.0",\n,,\n' })).toEqual(runScript({}));
  });

  it.each([
    ['line 2: "#VALUE!,0" is not a position', { positionsText: '0, 0\n#VALUE!,0' }],
    [
      'features[1] has a coordinate that is not a number',
      { features: [STREET, createRoad({}, null)] },
    ],
    ['line 2: "Arena" is not a position', { positionsText: '0, 0\nArena' }],
    ['line 1: "120.5, 30.2" is not a position', { positionsText: '120.5, 30.2' }],
    ['lists no position', { positionsText: '# Empty' }],
    ['no street near 48.85, 2.35', { positionsText: '0, 0\n48.85, 2.35' }],
    ['is not JSON', { exportText: '<osm></osm>' }],
    ['has no "features" array', { exportText: '{ "elements": [] }' }],
    ['the limit is 14900', { features: createDenseRoads('residential') }],
  ])('fails with "%s" and writes nothing', (message, input) => {
    expect(runScript(input)).toEqual({
      status: 1,
      stderr: expect.stringContaining(message),
      tiles: null,
    });
  });
});
