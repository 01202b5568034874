import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '../../../theme';
import { getMapColors } from '../../../theme/mapColors';
import { MAP_STYLE_BY_KIND } from '../mapStyles';
import { VIEWPORT } from '../tileGrid';
import { MapLabel } from './MapLabel';
import { MapLayer } from './MapLayer';

/** Fills its parent, `height` high, with a result of `getMapScene` centred in it. */
export function MapCanvas({ scene: { kind, tiles, labels }, height }) {
  const mapColors = getMapColors(useTheme().isDark);
  const { background, layers } = MAP_STYLE_BY_KIND[kind];
  const viewHeight = Math.min(height, VIEWPORT.height);
  const view = {
    x: -VIEWPORT.width / 2,
    y: -viewHeight / 2,
    width: VIEWPORT.width,
    height: viewHeight,
  };
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`${view.x} ${view.y} ${view.width} ${view.height}`}
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Rect {...view} fill={mapColors[background]} />
      {layers.map(({ name, color, width }) => (
        <MapLayer key={name} tiles={tiles} name={name} color={mapColors[color]} width={width} />
      ))}
      {labels.map(label => (
        <MapLabel key={`${label.x}/${label.y}`} label={label} mapColors={mapColors} />
      ))}
    </Svg>
  );
}
