import { StyleSheet } from 'react-native';
import { LIST_PROPS } from '../../../components';
import { SPACING } from '../../../theme';

const styles = StyleSheet.create({ content: { gap: 0 }, header: { marginBottom: SPACING.md } });

/** Spread on a list of `GroupedRow`s. The small window also limits the profiles that are read. */
export const GROUPED_LIST_PROPS = {
  ...LIST_PROPS,
  contentContainerStyle: [LIST_PROPS.contentContainerStyle, styles.content],
  ListHeaderComponentStyle: styles.header,
  windowSize: 7,
};
