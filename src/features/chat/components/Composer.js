import { isValidMessageBody, LIMITS } from '@five-side/functions/domain';
import { View } from 'react-native';
import { IconButton, Row, Text } from '../../../components';
import { createStylesHook, SIZES, SPACING } from '../../../theme';
import { useComposer } from '../hooks/useComposer';
import { MessageInput } from './MessageInput';

const { maxMessageLength } = LIMITS;
const COUNTER_THRESHOLD = maxMessageLength - 100;

function LengthCounter({ length }) {
  const isTooLong = length > maxMessageLength;
  const count = `${length} / ${maxMessageLength}`;
  return (
    <Text
      aria-live={isTooLong ? 'polite' : undefined}
      variant="caption"
      color={isTooLong ? 'danger' : 'textMuted'}
      align="right"
    >
      {isTooLong ? `Too long to send · ${count}` : count}
    </Text>
  );
}

export function Composer({ matchId, onQueued }) {
  const styles = useStyles();
  const { draft, body, setDraft, queueDraft } = useComposer(matchId, { onQueued });
  return (
    <View style={styles.composer}>
      {body.length >= COUNTER_THRESHOLD ? <LengthCounter length={body.length} /> : null}
      <Row gap="sm" style={styles.controls}>
        <MessageInput
          value={draft}
          onChangeText={setDraft}
          isInvalid={body.length > maxMessageLength}
        />
        <IconButton
          icon="send"
          label="Send"
          isPrimary
          isDisabled={!isValidMessageBody(body)}
          onPress={queueDraft}
          style={styles.sendButton}
        />
      </Row>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  composer: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  controls: { alignItems: 'flex-end' },
  sendButton: { width: SIZES.control, height: SIZES.control },
}));
