import { render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { SAMPLE_COMPLEXES } from '../../../dev/seed/sampleComplexes.js';
import { StaticMap } from './components/StaticMap';
import { getMapScene } from './getMapScene';
import { getUncoveredLabels } from './getUncoveredLabels';
import { MAP_STYLE_BY_KIND } from './mapStyles';
import { getViewportTiles, STREET_ZOOM, TILE_SIZE, VIEWPORT } from './tileGrid';

const STREET_COMPLEXES = SAMPLE_COMPLEXES.filter(({ city }) => city === 'Montevideo');
const [ARENA] = STREET_COMPLEXES;
const LYON = { lat: 45.7406, lng: 4.8157 };

function getByteSize(value) {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

describe('StaticMap', () => {
  it('credits OpenStreetMap on a street map', () => {
    render(<StaticMap lat={ARENA.lat} lng={ARENA.lng} city="Montevideo" height={200} />);
    expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
  });

  it('labels the overview with the city and credits its sources', () => {
    render(<StaticMap {...LYON} city="Lyon" height={200} />);
    expect(screen.getByText('Lyon')).toBeOnTheScreen();
    expect(screen.getByText('Natural Earth · GeoNames')).toBeOnTheScreen();
  });
});

describe('getMapScene', () => {
  it.each(STREET_COMPLEXES)('shows the streets around $name in under 60 kB', complex => {
    const { kind, tiles } = getMapScene(complex);
    expect(kind).toBe('street');
    expect(getByteSize(tiles)).toBeLessThan(60_000);
  });

  it('keeps the overview under 900 kB', () => {
    expect(getByteSize(require('../../assets/map/overview.json'))).toBeLessThan(900_000);
  });

  it('shows the overview when street tiles cover only part of the viewport', () => {
    expect(getMapScene({ lat: ARENA.lat + 0.008, lng: ARENA.lng }).kind).toBe('overview');
  });

  it('shows land on both sides of the antimeridian', () => {
    const { tiles } = getMapScene({ lat: 67, lng: 180 });
    expect(tiles.filter(tile => tile.paths.land).map(tile => tile.key)).toEqual([
      '15/3',
      '0/3',
      '15/4',
      '0/4',
    ]);
    expect(getMapScene({ lat: 67, lng: -180 }).tiles).toEqual(tiles);
  });

  it.each([90, -90])('shows the edge of the overview at latitude %d', lat => {
    const { tiles } = getMapScene({ lat, lng: 10 });
    expect(tiles).toEqual([expect.anything(), expect.anything()]);
  });

  it.each([
    ['Eurasia', { lat: 50, lng: 100 }],
    ['Africa', { lat: 15, lng: 15 }],
    ['North America', { lat: 42, lng: -100 }],
    ['Antarctica', { lat: -82, lng: 60 }],
  ])('draws land on every tile in the middle of %s', (_, position) => {
    expect(getMapScene(position).tiles.filter(tile => !tile.paths.land)).toEqual([]);
  });

  it.each([
    ['street', 'streets'],
    ['overview', 'overview'],
  ])('styles every bundled layer of the %s map', (kind, fileName) => {
    const tiles = Object.values(require(`../../assets/map/${fileName}.json`));
    const layerNames = [...new Set(tiles.flatMap(tile => Object.keys(tile.paths)))];
    const styledNames = MAP_STYLE_BY_KIND[kind].layers.map(layer => layer.name);
    expect(styledNames).toEqual(expect.arrayContaining(layerNames));
  });
});

describe('getUncoveredLabels', () => {
  it('leaves out labels under the marker, the insets and the credit', () => {
    const labels = [
      { x: 0, y: 0, text: 'Marker' },
      { x: -100, y: -55, text: 'Top inset' },
      { x: 100, y: 50, text: 'Credit' },
      { x: -100, y: 50, text: 'Uncovered' },
      { x: -100, y: 70, text: 'Bottom inset' },
    ];
    const area = { visibleHeight: 120, topInset: 40 };
    expect(getUncoveredLabels({ kind: 'street', labels }, area)).toEqual([labels[3]]);
  });
});

describe('getViewportTiles', () => {
  it('covers the viewport with at most four tiles at any position', () => {
    const positions = fc.record({
      lat: fc.double({ min: -80, max: 80, noNaN: true }),
      lng: fc.double({ min: -180, max: 180, noNaN: true }),
    });
    const property = fc.property(positions, position => {
      const tiles = getViewportTiles(position, STREET_ZOOM);
      const [first, last] = [tiles[0], tiles.at(-1)];
      expect(tiles.length).toBeLessThanOrEqual(4);
      expect(first.left).toBeLessThanOrEqual(-VIEWPORT.width / 2);
      expect(first.top).toBeLessThanOrEqual(-VIEWPORT.height / 2);
      expect(last.left + TILE_SIZE).toBeGreaterThanOrEqual(VIEWPORT.width / 2);
      expect(last.top + TILE_SIZE).toBeGreaterThanOrEqual(VIEWPORT.height / 2);
    });
    fc.assert(property, { seed: 1, numRuns: 200 });
  });

  it('matches the standard tile numbering', () => {
    expect(getViewportTiles({ lat: 48.8584, lng: 2.2945 }, STREET_ZOOM)).toContainEqual(
      expect.objectContaining({ column: 16592, row: 11272 }),
    );
  });
});

it('loads each tile file only when a map needs it', () => {
  const getLoadedFiles = () =>
    ['streets', 'overview'].filter(
      name => require.resolve(`../../assets/map/${name}.json`) in require.cache,
    );
  jest.resetModules();
  const freshModule = require('./getMapScene');
  expect(getLoadedFiles()).toEqual([]);
  freshModule.getMapScene(ARENA);
  expect(getLoadedFiles()).toEqual(['streets']);
});
