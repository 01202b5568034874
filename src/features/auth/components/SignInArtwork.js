import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { PitchArtwork } from '../../../components';
import { SPACING, useTheme } from '../../../theme';

/** A pitch in perspective that fades into the background. It takes the height that the text leaves. */
export function SignInArtwork() {
  const { colors, isDark } = useTheme();
  const { width } = useWindowDimensions();
  return (
    <View style={styles.frame}>
      {/* Without its own parent view, iOS draws the near half of the pitch in front of the fade. */}
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <PitchArtwork
          style={[styles.pitch, { width: width * 1.55, height: width * 0.95, left: -width * 0.32 }]}
        />
      </View>
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="signInFade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset={isDark ? 0.4 : 0.72} stopColor={colors.background} stopOpacity={0} />
            <Stop offset="0.98" stopColor={colors.background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#signInFade)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 90,
    marginHorizontal: -SPACING.gutter,
    marginBottom: -84,
    overflow: 'hidden',
  },
  pitch: {
    position: 'absolute',
    top: -10,
    transform: [{ perspective: 700 }, { rotateX: '46deg' }, { rotateZ: '-20deg' }],
  },
});
