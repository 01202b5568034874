import { memo, useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { getTurfGradient, useTheme } from '../theme';

const STRIPE_OFFSETS = ['0%', '20%', '40%', '60%', '80%'];

function Markings({ width, height, color, opacity }) {
  const inset = Math.min(14, height * 0.1);
  const [right, bottom, middle] = [width - inset, height - inset, height / 2];
  const areaRadius = Math.min(height * 0.22, width * 0.16);
  const areaTop = middle - areaRadius;
  const arc = `a${areaRadius} ${areaRadius} 0 0`;
  return (
    <G fill="none" stroke={color} strokeOpacity={opacity} strokeWidth={1.5}>
      <Rect x={inset} y={inset} width={right - inset} height={bottom - inset} rx={3} />
      <Path
        d={`M${width / 2} ${inset}V${bottom}M${inset} ${areaTop}${arc} 1 0 ${2 * areaRadius}M${right} ${areaTop}${arc} 0 0 ${2 * areaRadius}`}
      />
      <Circle cx={width / 2} cy={middle} r={areaRadius * 0.7} />
    </G>
  );
}

/**
 * A pitch seen from above, drawn behind `children` at the size that `style` or they give it.
 * `complexId` picks the turf colour. Lower `lineOpacity` under text.
 */
export const PitchArtwork = memo(function PitchArtwork({
  complexId,
  lineOpacity = 0.55,
  style,
  children,
}) {
  const { colors } = useTheme();
  const gradientId = useId();
  const [layout, setLayout] = useState(null);
  const [startColor, endColor] = getTurfGradient(complexId);
  return (
    <View
      style={[styles.turf, { backgroundColor: startColor }, style]}
      onLayout={event => setLayout(event.nativeEvent.layout)}
    >
      {layout?.width > 0 ? (
        <Svg
          aria-hidden
          width={layout.width}
          height={layout.height}
          style={StyleSheet.absoluteFill}
        >
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={startColor} />
              <Stop offset="1" stopColor={endColor} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
          {STRIPE_OFFSETS.map(offset => (
            <Rect
              key={offset}
              x={offset}
              width="10%"
              height="100%"
              fill={colors.onTurf}
              fillOpacity={0.035}
            />
          ))}
          <Markings
            width={layout.width}
            height={layout.height}
            color={colors.onTurf}
            opacity={lineOpacity}
          />
        </Svg>
      ) : null}
      {children}
    </View>
  );
});

const styles = StyleSheet.create({ turf: { overflow: 'hidden' } });
