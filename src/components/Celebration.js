import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../theme';

const PARTICLE_COUNT = 24;
const DURATION_MS = 1200;
const COLOR_NAMES = ['accent', 'success', 'accent', 'info'];

function Particle({ index, progress, radius }) {
  const { colors } = useTheme();
  const angle = (2 * Math.PI * index) / PARTICLE_COUNT;
  const distance = radius * (0.5 + (index % 3) * 0.25);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.value ** 3,
    transform: [
      { translateX: Math.cos(angle) * distance * progress.value },
      { translateY: Math.sin(angle) * distance * progress.value + 80 * progress.value ** 2 },
      { rotate: `${index * 40 * progress.value}deg` },
    ],
  }));
  const backgroundColor = colors[COLOR_NAMES[index % COLOR_NAMES.length]];
  return <Animated.View style={[styles.particle, { backgroundColor }, animatedStyle]} />;
}

/** One burst of confetti over its parent when mounted. It takes no touches, and reduced motion skips it. */
export function Celebration() {
  const { width } = useWindowDimensions();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.value = withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) });
  }, [progress]);

  return (
    <View aria-hidden style={styles.origin}>
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle key={index} index={index} progress={progress} radius={width * 0.45} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', top: '20%', left: '50%', pointerEvents: 'none' },
  particle: { position: 'absolute', width: 8, height: 12, borderRadius: 2 },
});
