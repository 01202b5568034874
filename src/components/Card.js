import { View } from 'react-native';
import { createStylesHook, RADII, SPACING } from '../theme';
import { Touchable } from './Touchable';

/**
 * With `onPress` the whole card is one button named `label`, so it must hold no other control.
 * `isFlush` removes the padding and clips artwork to the corners.
 */
export function Card({ isHighlighted = false, isFlush = false, onPress, label, style, children }) {
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    isHighlighted && styles.highlighted,
    isFlush ? styles.flush : styles.padded,
    style,
  ];
  return onPress ? (
    <Touchable label={label} onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  card: {
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  highlighted: { backgroundColor: colors.accentTint, borderColor: colors.accentBorder },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  flush: { overflow: 'hidden' },
}));
