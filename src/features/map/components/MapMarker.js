import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '../../../components';
import { createStylesHook, RADII, SPACING } from '../../../theme';

const HALO_SIZE = 60;
const PIN_SIZE = 36;

/** Marks the centre of its parent. `caption` is shown above the pin. */
export function MapMarker({ caption }) {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.centred]}>
      <View style={styles.halo} />
      <View style={[styles.pin, styles.centred]}>
        <Icon name="soccer" size={24} color="onAccent" />
      </View>
      {caption ? (
        <View style={styles.caption}>
          <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {caption}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  centred: { alignItems: 'center', justifyContent: 'center' },
  halo: {
    position: 'absolute',
    width: HALO_SIZE,
    height: HALO_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
    opacity: 0.22,
  },
  pin: {
    width: PIN_SIZE,
    height: PIN_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
    boxShadow: shadows.floating,
  },
  caption: {
    position: 'absolute',
    bottom: '50%',
    maxWidth: '55%',
    marginBottom: PIN_SIZE / 2 + SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
