import { isValidMessageBody, LIMITS } from '@five-side/functions/domain';
import { useWindowDimensions, View } from 'react-native';
import { IconButton, Input, Row, Text } from '../../../components';
import { createStylesHook, SIZES, SPACING } from '../../../theme';
import { useComposer } from '../hooks/useComposer';

const { maxMessageLength } = LIMITS;
const COUNTER_THRESHOLD = maxMessageLength - 100;
// A paste over the limit is kept, for the player to shorten. This only bounds the stored draft.
const MAX_DRAFT_LENGTH = 5 * maxMessageLength;

function LengthCounter({ length }) {
  const isTooLong = length > maxMessageLength;
  const count = `${length} / ${maxMessageLength}`;
  return (
    <Text
      aria-live={isTooLong ? 'polite' : 'off'}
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
  const { fontScale } = useWindowDimensions();
  const { draft, body, setDraft, queueDraft } = useComposer(matchId, { onQueued });
  return (
    <View style={styles.composer}>
      {body.length >= COUNTER_THRESHOLD ? <LengthCounter length={body.length} /> : null}
      <Row gap="sm" style={styles.controls}>
        <Input
          label="Message"
          placeholder="Message"
          multiline
          maxLength={MAX_DRAFT_LENGTH}
          value={draft}
          onChangeText={setDraft}
          isInvalid={body.length > maxMessageLength}
          // A multiline input can keep its height after it is cleared.
          style={[
            styles.input,
            draft === '' && { maxHeight: SIZES.control * Math.max(fontScale, 1) },
          ]}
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
  input: {
    flex: 1,
    alignItems: 'stretch',
    maxHeight: 130,
    paddingHorizontal: 18,
    borderRadius: SIZES.control / 2,
  },
  sendButton: { width: SIZES.control, height: SIZES.control },
}));
