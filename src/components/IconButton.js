import { ActivityIndicator, View } from 'react-native';
import { createStylesHook, RADII, SIZES, SPACING, useTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A round button. `label` is required, and should mention `badgeCount` when there is one. */
export function IconButton({
  icon,
  label,
  onPress,
  isPrimary = false,
  isDisabled = false,
  isLoading = false,
  badgeCount = 0,
  style,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isFilled = isPrimary && !isDisabled;
  const enabledColor = isPrimary ? 'onAccent' : 'text';
  const color = isDisabled ? 'controlBorder' : enabledColor;
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      isDisabled={isDisabled || isLoading}
      style={[styles.button, isFilled && styles.filled, style]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        <Icon name={icon} size={22} color={color} />
      )}
      {badgeCount > 0 ? (
        <View style={styles.badge}>
          <Text variant="captionStrong" color="onAccent" maxFontSizeMultiplier={1.2}>
            {badgeCount > 9 ? '9+' : badgeCount}
          </Text>
        </View>
      ) : null}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceInset,
  },
  filled: { backgroundColor: colors.accent, borderColor: colors.accent },
  badge: {
    position: 'absolute',
    top: -4,
    right: -4,
    minWidth: 19,
    minHeight: 19,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
}));
