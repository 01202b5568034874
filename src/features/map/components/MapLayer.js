import { G, Path } from 'react-native-svg';
import { TILE_EXTENT, TILE_SIZE } from '../tileGrid';

const PIXELS_PER_UNIT = TILE_SIZE / TILE_EXTENT;

/** Draws one layer of every tile, so that no tile's fill covers its neighbour's lines. */
export function MapLayer({ tiles, name, color, width }) {
  const paint = width
    ? { fill: 'none', stroke: color, strokeWidth: width / PIXELS_PER_UNIT }
    : { fill: color };
  return (
    <G {...paint} strokeLinecap="round" strokeLinejoin="round">
      {tiles
        .filter(tile => tile.paths[name])
        .map(({ key, left, top, paths }) => (
          <Path
            key={key}
            d={paths[name]}
            transform={`translate(${left} ${top}) scale(${PIXELS_PER_UNIT})`}
          />
        ))}
    </G>
  );
}
