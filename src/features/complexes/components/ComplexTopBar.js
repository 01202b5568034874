import { View } from 'react-native';
import { BackButton, Text } from '../../../components';
import { createStylesHook, SIZES, SPACING } from '../../../theme';

export const TOP_BAR_HEIGHT = SIZES.touchTarget + 2 * SPACING.sm;

/** Floats over the map. `isOpaque` adds a background and the title once the map has scrolled away. */
export function ComplexTopBar({ title, topInset, isOpaque }) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.bar,
        isOpaque && styles.opaque,
        { height: topInset + TOP_BAR_HEIGHT, paddingTop: topInset },
      ]}
    >
      <BackButton />
      {isOpaque ? (
        <Text
          variant="heading"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.gutter,
    pointerEvents: 'box-none',
  },
  opaque: { backgroundColor: colors.background, pointerEvents: 'auto' },
  title: { flex: 1, marginLeft: SPACING.sm, marginRight: SPACING.sm + SIZES.touchTarget },
}));
