import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, TONES, useTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** A status pill. `tone` is a key of `TONES`. */
export function Badge({ text, icon, tone = 'accent', style }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      {icon ? <Icon name={icon} size={14} color={foreground} /> : null}
      <Text variant="captionStrong" color={foreground} maxFontSizeMultiplier={1.4}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
});
