import { StyleSheet, View } from 'react-native';
import { createStylesHook, RADII, SPACING } from '../theme';
import { LIST_PROPS } from './Screen';

const listStyles = StyleSheet.create({ content: { gap: 0 }, header: { marginBottom: SPACING.md } });

/** Spread on a list of `GroupedRow`s. The small window also limits the profiles that rows read. */
export const GROUPED_LIST_PROPS = {
  ...LIST_PROPS,
  contentContainerStyle: [LIST_PROPS.contentContainerStyle, listStyles.content],
  ListHeaderComponentStyle: listStyles.header,
  windowSize: 7,
};

/** Draws one row's part of a card, so that a virtualised list looks like a single card. */
export function GroupedRow({ isFirst, isLast, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      <View style={[styles.content, !isLast && styles.divider]}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    paddingHorizontal: SPACING.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  content: { paddingVertical: 7 },
  divider: { borderBottomWidth: 1, borderColor: colors.border },
}));
