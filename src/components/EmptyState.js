import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../theme';
import { IconTile } from './IconTile';
import { Column } from './layout';
import { Text } from './Text';

// In a shorter window, the full-size icon would push the buttons out of view.
const MIN_REGULAR_HEIGHT = 640;

/** `artwork` replaces the icon; `children` are the buttons. */
export function EmptyState({ icon, tone, artwork, title, message, children }) {
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      <View style={styles.artwork}>
        {artwork ?? <IconTile icon={icon} tone={tone} size={isCompact ? 48 : 72} />}
      </View>
      <Text role="heading" variant={artwork ? 'title' : 'subtitle'} align="center">
        {title}
      </Text>
      <Text variant="bodyLarge" color="textMuted" align="center" style={styles.message}>
        {message}
      </Text>
      {children ? (
        <Column gap="md" style={styles.actions}>
          {children}
        </Column>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  compact: { gap: SPACING.xs, paddingVertical: SPACING.sm },
  artwork: { alignItems: 'center', marginBottom: SPACING.sm },
  message: { alignSelf: 'center', maxWidth: 290 },
  actions: { marginTop: SPACING.lg },
});
