import GeoJSONVT from 'geojson-vt';
import {
  getTileAt,
  getTileKey,
  TILE_EXTENT,
  TILE_SIZE,
} from '../../src/features/map/tileGrid/index.js';

/** Encodes points as a relative SVG path, about half the size of an absolute one. */
function encodePath(points) {
  const steps = points
    .slice(1)
    .map(([x, y], index) => [x - points[index][0], y - points[index][1]])
    .filter(([dx, dy]) => dx !== 0 || dy !== 0);
  if (steps.length === 0) {
    return '';
  }
  return `M${points[0].join(' ')}l${steps.flat().join(' ')}`.replaceAll(' -', '-');
}

function groupLabelsByTile(labels) {
  const labelsByTileKey = {};
  for (const { x, y, ...fields } of labels) {
    const key = getTileKey(getTileAt({ x, y }));
    labelsByTileKey[key] ??= [];
    labelsByTileKey[key].push({
      x: Math.round(x % TILE_SIZE),
      y: Math.round(y % TILE_SIZE),
      ...fields,
    });
  }
  return labelsByTileKey;
}

/**
 * Returns `renderTile({ column, row })` → `{ paths, labels }`, with one SVG path per layer.
 * `features` are GeoJSON with `properties.layer`; `labels` are in world pixels at `zoom`.
 */
export function createTileRenderer({ features, labels, zoom, tolerance }) {
  const index = new GeoJSONVT(
    { type: 'FeatureCollection', features },
    // The buffer overlaps neighbouring fills, which hides the seam between two tiles.
    { maxZoom: zoom + 1, indexMaxZoom: 0, extent: TILE_EXTENT, buffer: 4, tolerance },
  );
  const labelsByTileKey = groupLabelsByTile(labels);

  return function renderTile({ column, row }) {
    const paths = {};
    for (const { geometry, tags } of index.getTile(zoom, column, row)?.features ?? []) {
      const path = geometry.map(encodePath).join('');
      if (path) {
        paths[tags.layer] = (paths[tags.layer] ?? '') + path;
      }
    }
    return { paths, labels: labelsByTileKey[getTileKey({ column, row })] ?? [] };
  };
}
