import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { POSTER_COLORS } from '../../../../theme/posterColors';
import { POSTER_SIZE, usePosterScale } from './posterMetrics';

const { width, height } = POSTER_SIZE;
const STRIPE_WIDTH = width / 9;
const STRIPE_INDEXES = [1, 3, 5, 7];
const CORNER_ARCS =
  'M10 29a14 14 0 0 0 14-14M336 15a14 14 0 0 0 14 14M350 426a14 14 0 0 0-14 14M24 440a14 14 0 0 0-14-14';

/** A mown pitch in gold on black, with its touchlines as the frame. */
export function PosterBackdrop() {
  const scale = usePosterScale();
  const gradientId = useId();
  return (
    <Svg
      width={width * scale}
      height={height * scale}
      viewBox={`0 0 ${width} ${height}`}
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0.1" y1="0" x2="0.8" y2="0.9">
          <Stop offset="0" stopColor={POSTER_COLORS.backgroundStart} />
          <Stop offset="1" stopColor={POSTER_COLORS.backgroundEnd} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${gradientId})`} />
      <G fill={POSTER_COLORS.text} fillOpacity={0.025}>
        {STRIPE_INDEXES.map(index => (
          <Rect key={index} x={index * STRIPE_WIDTH} width={STRIPE_WIDTH} height={height} />
        ))}
      </G>
      <G fill="none" stroke={POSTER_COLORS.gold} strokeOpacity={0.22} strokeWidth={0.8}>
        <Rect x={10} y={15} width={340} height={425} />
        <Path d={CORNER_ARCS} />
      </G>
      <Rect width={width} height={5} fill={POSTER_COLORS.gold} />
    </Svg>
  );
}
