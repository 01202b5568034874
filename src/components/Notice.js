import { StyleSheet } from 'react-native';
import { RADII, SPACING, TONES, useTheme } from '../theme';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

/** A tinted message inside a screen. `tone` is a key of `TONES`. */
export function Notice({ message, icon = 'information-outline', tone = 'info', style }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <Row
      gap="sm"
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[background] }, style]}
    >
      <Icon name={icon} color={foreground} />
      <Text variant="label" color={foreground} style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.md, borderRadius: RADII.control },
  message: { flex: 1 },
});
