import { formatCount } from '@five-side/functions/domain';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '../../../components';
import { useTheme } from '../../../theme';

const SIZE = 90;
const STROKE_WIDTH = 9;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

/** `progress` runs from 0 to 1. The text beside the ring says the same in words. */
export function PointsRing({ points, progress }) {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={formatCount(points, 'point')} style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE_PROPS} stroke={colors.border} />
        {progress > 0 ? (
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE * progress, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        ) : null}
      </Svg>
      <Text variant={points < 10_000 ? 'figure' : 'button'} maxFontSizeMultiplier={1.1}>
        {points}
      </Text>
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.2}>
        {points === 1 ? 'point' : 'points'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
