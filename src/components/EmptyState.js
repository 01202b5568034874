import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import { IconTile } from './IconTile';
import { Column } from './layout';
import { Text } from './Text';

/** `artwork` replaces the icon; `children` are the buttons. */
export function EmptyState({ icon, tone, artwork, title, message, children }) {
  return (
    <View style={styles.container}>
      <View style={styles.artwork}>
        {artwork ?? <IconTile icon={icon} tone={tone} size={72} />}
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
  artwork: { alignItems: 'center', marginBottom: SPACING.sm },
  message: { alignSelf: 'center', maxWidth: 290 },
  actions: { marginTop: SPACING.lg },
});
