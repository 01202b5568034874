import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { IconButton, PagingFooter, QueryFallback } from '../../../components';
import { SPACING } from '../../../theme';
import { ChatSkeleton } from './ChatSkeleton';
import { MessageRow } from './MessageRow';

// Further than this from the newest message, a new one does not move the list.
const LATEST_RANGE = 160;
const POSITION_OPTIONS = { minIndexForVisible: 0, autoscrollToTopThreshold: LATEST_RANGE };

export function MessageList({ listRef, rows, query, onSelect, onLatestPress }) {
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  return (
    <View style={styles.container}>
      <FlatList
        ref={listRef}
        testID="messageList"
        inverted
        data={rows}
        keyExtractor={row => row.clientId}
        renderItem={({ item }) => <MessageRow {...item} onSelect={onSelect} />}
        initialNumToRender={15}
        onEndReached={query.loadMore}
        onEndReachedThreshold={0.5}
        onScroll={event => setIsScrolledBack(event.nativeEvent.contentOffset.y > LATEST_RANGE)}
        maintainVisibleContentPosition={POSITION_OPTIONS}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        ListFooterComponent={
          query.data ? (
            <PagingFooter query={query} />
          ) : (
            <QueryFallback query={query} skeleton={<ChatSkeleton />} />
          )
        }
      />
      {isScrolledBack ? (
        <IconButton
          icon="chevron-down"
          label="Go to the latest message"
          onPress={onLatestPress}
          style={styles.latestButton}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md },
  latestButton: { position: 'absolute', right: SPACING.gutter, bottom: SPACING.md },
});
