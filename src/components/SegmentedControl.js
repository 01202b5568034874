import { View } from 'react-native';
import { createStylesHook, RADII, SPACING } from '../theme';
import { Badge } from './Badge';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `segments` is a list of `{ value, title, badgeText? }`. `isSubtle` drops the accent colour. */
export function SegmentedControl({ segments, value, onChange, isSubtle = false, style }) {
  const styles = useStyles();
  const selectedStyle = isSubtle ? styles.subtleSelected : styles.selected;
  const selectedColor = isSubtle ? 'text' : 'onAccent';
  return (
    <View role="tablist" style={[styles.track, style]}>
      {segments.map(segment => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="tab"
            label={segment.title}
            accessibilityHint={segment.badgeText || undefined}
            aria-selected={isSelected}
            onPress={() => onChange(segment.value)}
            style={[styles.segment, isSelected && selectedStyle]}
          >
            <Text
              variant="label"
              color={isSelected ? selectedColor : 'textMuted'}
              maxFontSizeMultiplier={1.4}
            >
              {segment.title}
            </Text>
            {segment.badgeText ? <Badge text={segment.badgeText} /> : null}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceInset,
  },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADII.slot,
  },
  selected: { backgroundColor: colors.accent },
  subtleSelected: {
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
}));
