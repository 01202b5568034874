// The Web Mercator grid. The tile scripts import it too, which is why it is an ES module package.

export const TILE_SIZE = 512;
export const STREET_ZOOM = 15;
export const OVERVIEW_ZOOM = 4;

/** Path coordinates per tile side. Two per pixel keep diagonal lines straight. */
export const TILE_EXTENT = 1024;

/** The area drawn around a position, in pixels. A larger view magnifies it. */
export const VIEWPORT = { width: 512, height: 384 };

const MAX_LATITUDE = 85.05;

/** Returns the pixel of a position on the whole world map at `zoom`. */
export function projectPosition({ lat, lng }, zoom) {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const radians = (Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * Math.PI) / 180;
  return {
    x: (lng / 360 + 0.5) * worldSize,
    y: (0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI)) * worldSize,
  };
}

/** Returns the tile that contains a world pixel. */
export function getTileAt({ x, y }) {
  return { column: Math.floor(x / TILE_SIZE), row: Math.floor(y / TILE_SIZE) };
}

export function getTileKey({ column, row }) {
  return `${column}/${row}`;
}

function getTileIndexes(centre, length) {
  const firstIndex = Math.floor((centre - length / 2) / TILE_SIZE);
  const endIndex = Math.ceil((centre + length / 2) / TILE_SIZE);
  return Array.from({ length: endIndex - firstIndex }, (_, offset) => firstIndex + offset);
}

/**
 * Returns the tiles under the viewport centred on `position`. `left` and `top` are a tile's offset
 * from the centre, in pixels. Columns wrap at the antimeridian; rows end at the poles.
 */
export function getViewportTiles(position, zoom) {
  const tileCount = 2 ** zoom;
  const centre = projectPosition(position, zoom);
  const rows = getTileIndexes(centre.y, VIEWPORT.height).filter(row => row >= 0 && row < tileCount);
  return rows.flatMap(row =>
    getTileIndexes(centre.x, VIEWPORT.width).map(column => ({
      column: (column + tileCount) % tileCount,
      row,
      left: column * TILE_SIZE - centre.x,
      top: row * TILE_SIZE - centre.y,
    })),
  );
}

/** Estimates the box of a label. A city's, which has no `angle`, is above its point. */
export function getLabelBox({ x, y, text, angle }) {
  const width = text.length * 6.5;
  const height = 14;
  if (angle === undefined) {
    return { x, y: y - height / 2, width, height };
  }
  const cosine = Math.abs(Math.cos((angle * Math.PI) / 180));
  const sine = Math.abs(Math.sin((angle * Math.PI) / 180));
  return { x, y, width: width * cosine + height * sine, height: width * sine + height * cosine };
}

/** True when two boxes `{ x, y, width, height }`, given by their centres, are closer than `gap`. */
export function areBoxesOverlapping(first, second, gap = 0) {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 + gap &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2 + gap
  );
}
