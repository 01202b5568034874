import { LIMITS } from '@five-side/functions/domain';
import { StyleSheet, View } from 'react-native';
import { Input, Text } from '../../../components';
import { SIZES } from '../../../theme';

const MAX_VISIBLE_LINE_COUNT = 4;
// A paste over the limit is kept, for the player to shorten. This only bounds the stored draft.
const MAX_DRAFT_LENGTH = 5 * LIMITS.maxMessageLength;

/** An invisible copy of `value` sets the height, so that the input grows and shrinks with it. */
export function MessageInput({ value, onChangeText, isInvalid }) {
  return (
    <View style={styles.container}>
      <Text
        aria-hidden
        variant="bodyLarge"
        numberOfLines={MAX_VISIBLE_LINE_COUNT}
        style={styles.copy}
      >
        {`${value}\u200b`}
      </Text>
      <Input
        label="Message"
        placeholder="Message"
        multiline
        maxLength={MAX_DRAFT_LENGTH}
        value={value}
        onChangeText={onChangeText}
        isInvalid={isInvalid}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, minHeight: SIZES.control },
  copy: { marginHorizontal: 19, marginVertical: 14, opacity: 0 },
  input: { alignItems: 'stretch', paddingHorizontal: 18, borderRadius: SIZES.control / 2 },
});
