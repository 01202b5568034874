import { createStylesHook, RADII, SPACING } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A filter or option. `role` is `radio` for one of a set and `checkbox` for several. */
export function Chip({ title, label = title, isSelected, role = 'radio', onPress, style }) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      <Text variant="label" color={isSelected ? 'onAccent' : 'text'} numberOfLines={1}>
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
