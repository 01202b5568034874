import { Text, Touchable } from '../../../components';
import { useOpenLink } from '../../../hooks/useOpenLink';
import { createStylesHook, SPACING } from '../../../theme';
import { splitMessageLinks } from '../splitMessageLinks';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

export function MessageBubble({ label, body, status, isOwn, onSelect }) {
  const styles = useStyles();
  const openLink = useOpenLink();
  const isFilled = isOwn && status === 'sent';

  return (
    <Touchable
      label={label}
      accessibilityHint="Shows the message's actions"
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={onSelect}
      onPress={status === 'failed' ? onSelect : undefined}
      onLongPress={onSelect}
      style={[styles.bubble, isOwn ? [styles.own, styles[status]] : styles.received]}
    >
      <Text variant="bodyLarge" color={isFilled ? 'onAccent' : 'text'}>
        {splitMessageLinks(body).map(({ text, url }, index) =>
          url ? (
            <Text
              key={index}
              role="link"
              aria-label={text}
              variant="bodyLarge"
              color={isFilled ? 'onAccent' : 'info'}
              onPress={() => openLink(url)}
              onLongPress={onSelect}
              style={styles.link}
            >
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bubble: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 13,
    paddingVertical: SPACING.sm + 1,
    borderRadius: 18,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  received: { borderBottomLeftRadius: SPACING.xs, backgroundColor: colors.surfaceInset },
  own: { borderBottomRightRadius: SPACING.xs },
  sent: { backgroundColor: colors.accent },
  pending: {
    borderStyle: 'dashed',
    borderColor: colors.accentText,
    backgroundColor: colors.accentTint,
  },
  failed: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
  link: { textDecorationLine: 'underline' },
}));
