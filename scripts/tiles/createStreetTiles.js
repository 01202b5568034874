import { normalizeTypedText } from '../../functions/src/domain/index.js';
import {
  getTileAt,
  getTileKey,
  getViewportTiles,
  STREET_ZOOM,
} from '../../src/features/map/tileGrid/index.js';
import { createTileRenderer } from './createTileRenderer.js';
import { getStreetLabels } from './getStreetLabels.js';
import { getStreetLayer } from './getStreetLayer.js';
import { InputError } from './InputError.js';

// A viewport touches at most four tiles, so a complex stays under 60 kB.
const MAX_TILE_BYTES = 14_900;
const OPTIONAL_LAYERS = ['lane', 'railway', 'park'];

function getByteSize(tile) {
  return Buffer.byteLength(JSON.stringify(tile));
}

/** Drops optional layers, least useful first, until `tile` is within MAX_TILE_BYTES. */
function fitTile(tile, { lat, lng }) {
  for (const layer of OPTIONAL_LAYERS) {
    if (getByteSize(tile) > MAX_TILE_BYTES) {
      delete tile.paths[layer];
    }
  }
  if (getByteSize(tile) > MAX_TILE_BYTES) {
    throw new InputError(
      `A tile at ${lat}, ${lng} takes ${getByteSize(tile)} bytes and the limit is ${MAX_TILE_BYTES}. Remove that position: the app then shows the overview for it.`,
    );
  }
  return tile;
}

function hasStreets({ paths }) {
  return Boolean(paths.street ?? paths.road ?? paths.majorRoad ?? paths.lane);
}

/** Returns the tiles around `positions` by tile key, drawn from OpenStreetMap `osmFeatures`. */
export function createStreetTiles(osmFeatures, positions) {
  const features = osmFeatures.filter(getStreetLayer).map(feature => ({
    type: 'Feature',
    geometry: feature.geometry,
    properties: {
      layer: getStreetLayer(feature),
      name: normalizeTypedText(String(feature.properties.name ?? '')),
    },
  }));
  const tileKeys = new Set(
    positions.flatMap(position => getViewportTiles(position, STREET_ZOOM)).map(getTileKey),
  );
  const labels = getStreetLabels(features, point => tileKeys.has(getTileKey(getTileAt(point))));
  const renderTile = createTileRenderer({ features, labels, zoom: STREET_ZOOM, tolerance: 1 });

  const entries = positions.flatMap(position => {
    const tileEntries = getViewportTiles(position, STREET_ZOOM).map(address => [
      getTileKey(address),
      fitTile(renderTile(address), position),
    ]);
    if (!tileEntries.some(([, tile]) => hasStreets(tile))) {
      throw new InputError(
        `The export has no street near ${position.lat}, ${position.lng}. Check that latitude comes first, that the export covers the position, and that OpenStreetMap tags are the features' properties.`,
      );
    }
    return tileEntries;
  });
  return Object.fromEntries(entries);
}
