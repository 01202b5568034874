import { isChatReadOnly } from '@five-side/functions/domain';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { EmptyState, LIST_PROPS, Notice, QueryFallback } from '../../../components';
import { SPACING } from '../../../theme';
import { useChatRows } from '../hooks/useChatRows';
import { useReadTracking } from '../hooks/useReadTracking';
import { ChatSkeleton } from './ChatSkeleton';
import { Composer } from './Composer';
import { MessageActionsSheet } from './MessageActionsSheet';
import { MessageList } from './MessageList';

function EmptyConversation({ query, isReadOnly }) {
  return (
    <ScrollView {...LIST_PROPS}>
      {query.data ? (
        <EmptyState
          icon="chat-outline"
          title="No messages yet"
          message={
            isReadOnly
              ? 'Nobody wrote before the match was cancelled.'
              : 'Sort out the bibs, the ball and who goes in goal.'
          }
        />
      ) : (
        <QueryFallback query={query} skeleton={<ChatSkeleton />} />
      )}
    </ScrollView>
  );
}

export function Conversation({ match }) {
  const { query, rows } = useChatRows(match);
  const listRef = useRef(null);
  const [selectedId, setSelectedId] = useState(null);
  const selectedRow = rows.find(row => row.clientId === selectedId);
  const isReadOnly = isChatReadOnly(match);
  const scrollToLatest = () => listRef.current?.scrollToOffset({ offset: 0 });
  useReadTracking(match.id, query.data?.[0]?.sentAt);

  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.container}>
      {rows.length > 0 || query.hasMore ? (
        <MessageList
          listRef={listRef}
          rows={rows}
          query={query}
          onSelect={setSelectedId}
          onLatestPress={scrollToLatest}
        />
      ) : (
        <EmptyConversation query={query} isReadOnly={isReadOnly} />
      )}
      {isReadOnly ? (
        <Notice
          icon="lock-outline"
          tone="neutral"
          message="This match was cancelled, so its chat is read-only."
          style={styles.notice}
        />
      ) : (
        <Composer matchId={match.id} onQueued={scrollToLatest} />
      )}
      {selectedRow ? (
        <MessageActionsSheet
          message={{ ...selectedRow, matchId: match.id }}
          isReadOnly={isReadOnly}
          onClose={() => setSelectedId(null)}
        />
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  notice: { marginHorizontal: SPACING.gutter, marginVertical: SPACING.sm },
});
