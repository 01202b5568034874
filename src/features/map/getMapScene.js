import { getTileKey, getViewportTiles, OVERVIEW_ZOOM, STREET_ZOOM } from './tileGrid';

// `require` inside a function keeps the tiles out of memory until a map needs them.
function loadStreetTiles() {
  return require('../../assets/map/streets.json');
}

function loadOverviewTiles() {
  return require('../../assets/map/overview.json');
}

function findTiles(tileByKey, position, zoom) {
  return getViewportTiles(position, zoom).map(({ left, top, ...address }) => {
    const key = getTileKey(address);
    return tileByKey[key] && { key, left, top, ...tileByKey[key] };
  });
}

function createScene(kind, tiles) {
  const labels = tiles.flatMap(({ left, top, labels: tileLabels }) =>
    tileLabels.map(label => ({ ...label, x: left + label.x, y: top + label.y })),
  );
  return { kind, tiles, labels };
}

/**
 * Returns `{ kind, tiles, labels }` for the map centred on `position`, with offsets in pixels from
 * that centre. `kind` is `street` only when street tiles cover the whole viewport, else `overview`.
 */
export function getMapScene(position) {
  const streetTiles = findTiles(loadStreetTiles(), position, STREET_ZOOM);
  return streetTiles.every(Boolean)
    ? createScene('street', streetTiles)
    : createScene('overview', findTiles(loadOverviewTiles(), position, OVERVIEW_ZOOM));
}
