import { Icon, Text, Touchable } from '../../../../components';
import { createStylesHook, RADII, SIZES, SPACING } from '../../../../theme';

/** Looks like an input, shows `text` or else `placeholder`, and opens a picker. */
export function PickerButton({ label, text, placeholder, icon, isInvalid, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      label={`${label}, ${text || 'not set'}`}
      onPress={() => onPress()}
      style={[styles.box, isInvalid && styles.invalid]}
    >
      <Text variant="bodyLarge" color={text ? 'text' : 'textMuted'} style={styles.text}>
        {text || placeholder}
      </Text>
      <Icon name={icon} color="textMuted" />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  box: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: 14,
    paddingRight: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceInset,
  },
  invalid: { borderColor: colors.danger },
  text: { flex: 1 },
}));
