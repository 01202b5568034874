import { FlatList } from 'react-native';
import {
  Button,
  EmptyState,
  LIST_PROPS,
  OfflineHint,
  PagingFooter,
  QueryFallback,
  Screen,
  SkeletonList,
  StackHeader,
} from '../../../components';
import { useIsOffline } from '../../../store/connectivitySlice';
import { PastMatchCard } from '../components/PastMatchCard';
import { usePastMatches } from '../hooks/usePastMatches';

function renderMatch({ item }) {
  return <PastMatchCard match={item} />;
}

export function PastMatchesScreen({ navigation }) {
  const query = usePastMatches();
  const isOffline = useIsOffline();
  const emptyContent = query.data ? (
    <EmptyState
      icon="history"
      title="No past matches yet"
      message="Once you've played, your matches and their awards will be here."
    >
      <Button
        title="Book a match"
        icon="plus"
        onPress={() => navigation.popTo('Tabs', { screen: 'Book' })}
      />
    </EmptyState>
  ) : (
    <QueryFallback query={query} skeleton={<SkeletonList count={6} cardHeight={68} />} />
  );
  return (
    <Screen header={<StackHeader title="Past matches" />} isScrollable={false}>
      <FlatList
        {...LIST_PROPS}
        data={query.data}
        renderItem={renderMatch}
        onEndReached={query.loadMore}
        ListHeaderComponent={
          isOffline && query.data?.length > 0 ? <OfflineHint action="replay a match" /> : null
        }
        ListEmptyComponent={emptyContent}
        ListFooterComponent={<PagingFooter query={query} />}
      />
    </Screen>
  );
}
