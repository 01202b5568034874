import { useIsOffline } from '../store/connectivitySlice';
import { createStylesHook, SPACING } from '../theme';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

export function OfflineBanner() {
  const styles = useStyles();
  return useIsOffline() ? (
    <Row gap="sm" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-off-outline" size={16} color="warning" />
      <Text variant="label" color="warning" maxFontSizeMultiplier={1.4}>
        Offline
      </Text>
    </Row>
  ) : null;
}

const useStyles = createStylesHook(({ colors }) => ({
  banner: {
    justifyContent: 'center',
    padding: SPACING.xs + 2,
    backgroundColor: colors.warningTint,
  },
}));
