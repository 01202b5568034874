import { View } from 'react-native';
import { createStylesHook, RADII, SPACING } from '../theme';
import { Row } from './layout';
import { OfflineHint } from './OfflineHint';

/** The floating bar for `Screen`'s `footer`. `offlineAction` completes "Reconnect to …". */
export function ActionBar({ offlineAction, children }) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      {offlineAction ? <OfflineHint action={offlineAction} /> : null}
      <Row gap="sm">{children}</Row>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  bar: {
    gap: SPACING.sm,
    marginHorizontal: SPACING.gutter,
    marginBottom: SPACING.sm,
    padding: 10,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
