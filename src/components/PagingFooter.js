import { useIsOffline } from '../store/connectivitySlice';
import { Button } from './Button';
import { Column } from './layout';
import { OfflineHint } from './OfflineHint';
import { Text } from './Text';

/** The end of a list from `usePagedQuery`. Renders nothing after the last page. */
export function PagingFooter({ query: { hasMore, loadMore, isLoadingMore, hasLoadMoreFailed } }) {
  const isOffline = useIsOffline();
  if (!hasMore) {
    return null;
  }
  if (isOffline) {
    return <OfflineHint action="see more" />;
  }
  return (
    <Column>
      {hasLoadMoreFailed ? (
        <Text variant="caption" color="danger" align="center">
          Couldn't load more.
        </Text>
      ) : null}
      <Button
        title={hasLoadMoreFailed ? 'Retry' : 'Show more'}
        variant="link"
        isCompact
        isLoading={isLoadingMore}
        onPress={loadMore}
      />
    </Column>
  );
}
