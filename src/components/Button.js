import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useIsOffline } from '../store/connectivitySlice';
import { RADII, SIZES, SPACING, useTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const PALETTES = {
  primary: { background: 'accent', foreground: 'onAccent', border: 'accent' },
  secondary: { background: 'surfaceInset', foreground: 'text', border: 'border' },
  contrast: { background: 'text', foreground: 'background', border: 'text' },
  danger: { background: 'danger', foreground: 'background', border: 'danger' },
  link: { background: 'transparent', foreground: 'accentText', border: 'transparent' },
  dangerLink: { background: 'transparent', foreground: 'danger', border: 'transparent' },
};

function getPalette(variant, isDisabled) {
  const palette = PALETTES[variant];
  if (!isDisabled) {
    return palette;
  }
  const background = palette.background === 'transparent' ? 'transparent' : 'surfaceInset';
  return { background, border: background, foreground: 'textMuted' };
}

/**
 * `variant` is a key of `PALETTES`. With `requiresConnection` the button is disabled offline; put
 * an `OfflineHint` near it. `label` replaces `title` for screen readers.
 */
export function Button({
  title,
  label = title,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  requiresConnection = false,
  onPress,
  style,
}) {
  const { colors } = useTheme();
  const lacksConnection = useIsOffline() && requiresConnection;
  const isUnavailable = isDisabled || lacksConnection;
  const { background, foreground, border } = getPalette(variant, isUnavailable && !isLoading);
  const iconName = lacksConnection && icon ? 'cloud-off-outline' : icon;

  return (
    <Touchable
      label={label}
      accessibilityHint={lacksConnection ? 'Unavailable offline' : undefined}
      aria-busy={isLoading}
      isDisabled={isUnavailable || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
    >
      <View style={[styles.content, isLoading && styles.hidden]}>
        {iconName ? <Icon name={iconName} size={isCompact ? 18 : 20} color={foreground} /> : null}
        <Text
          variant={isCompact ? 'label' : 'button'}
          color={foreground}
          align="center"
          style={styles.title}
        >
          {title}
        </Text>
      </View>
      {isLoading ? (
        <ActivityIndicator color={colors[foreground]} style={StyleSheet.absoluteFill} />
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.control,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
  compact: { minHeight: SIZES.touchTarget, paddingHorizontal: 14, borderRadius: RADII.slot },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  title: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
