import { ScrollView, View } from 'react-native';
import { createStylesHook, RADII, SPACING } from '../theme';
import { Button } from './Button';
import { Column } from './layout';
import { OfflineHint } from './OfflineHint';
import { Overlay } from './Overlay';
import { Text } from './Text';

/** Confirms a destructive action. `children` go between the message and the buttons. */
export function ConfirmDialog({
  isVisible = true,
  title,
  message,
  confirmTitle,
  cancelTitle = 'Not now',
  isPending = false,
  requiresConnection = false,
  onConfirm,
  onClose,
  children,
}) {
  const styles = useStyles();
  if (!isVisible) {
    return null;
  }
  return (
    <Overlay onClose={onClose} style={styles.overlay}>
      <View style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Text role="heading" variant="subtitle">
            {title}
          </Text>
          <Text variant="bodyLarge" color="textMuted">
            {message}
          </Text>
          {children}
          <Column gap="sm" style={styles.actions}>
            {requiresConnection ? <OfflineHint action="continue" /> : null}
            <Button
              title={confirmTitle}
              variant="danger"
              isLoading={isPending}
              requiresConnection={requiresConnection}
              onPress={onConfirm}
            />
            <Button title={cancelTitle} variant="secondary" onPress={onClose} />
          </Column>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  overlay: { justifyContent: 'center' },
  dialog: {
    flexShrink: 1,
    marginHorizontal: SPACING.xxl,
    marginVertical: 48,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.md, padding: SPACING.xl },
  actions: { marginTop: SPACING.sm },
}));
