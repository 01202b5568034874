import { formatRemainingCapacity, getRemainingCapacity } from '@five-side/functions/domain';
import { StyleSheet } from 'react-native';
import { Badge, Row, Text } from '../../../components';
import { useHasUnreadChat } from '../../chat/hooks/useHasUnreadChat';

/** "7 joined · 3 places left", with the chat's unread mark. */
export function JoinedSummary({ match, leading }) {
  const hasUnreadChat = useHasUnreadChat(match.id);
  return (
    <Row gap="sm">
      {leading}
      <Text color="textMuted" style={styles.counts}>
        <Text variant="button">{match.joinedIds.length} joined</Text> ·{' '}
        {formatRemainingCapacity(getRemainingCapacity(match))}
      </Text>
      {hasUnreadChat ? <Badge icon="chat" text="New" /> : null}
    </Row>
  );
}

const styles = StyleSheet.create({ counts: { flex: 1 } });
