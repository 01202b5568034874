import { StyleSheet } from 'react-native';
import { SPACING } from '../theme';
import { Button } from './Button';
import { Row } from './layout';
import { Text } from './Text';

/** `isMinor` gives the small capitals used inside lists and forms. */
export function SectionHeader({
  title,
  isMinor = false,
  actionTitle,
  actionLabel,
  onActionPress,
  style,
}) {
  return (
    <Row style={[styles.header, style]}>
      <Text
        role="heading"
        variant={isMinor ? 'overline' : 'heading'}
        color={isMinor ? 'textMuted' : 'text'}
        style={styles.title}
      >
        {title}
      </Text>
      {actionTitle ? (
        <Button
          title={actionTitle}
          label={actionLabel}
          variant="link"
          isCompact
          onPress={onActionPress}
          style={styles.action}
        />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: SPACING.sm },
  title: { flex: 1 },
  // The touch target extends beyond the line, so a header is as tall with an action as without.
  action: { marginVertical: -SPACING.md, paddingHorizontal: 0 },
});
