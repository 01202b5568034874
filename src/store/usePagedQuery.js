import { useContext, useState } from 'react';
import { useSelector } from 'react-redux';
import { useIsOffline } from './connectivitySlice';
import { QueryRegistryContext } from './QueryRegistryContext';
import { useLiveQuery } from './useLiveQuery';

/**
 * `useLiveQuery` for `{ key, pageSize, createQuery }`, where the query is ordered newest first and
 * has no limit. Adds `hasMore`, `loadMore`, `isLoadingMore` and `hasLoadMoreFailed`.
 */
export function usePagedQuery(descriptor) {
  const registry = useContext(QueryRegistryContext);
  const result = useLiveQuery(descriptor);
  const key = descriptor?.key;
  const hasMore = useSelector(state => state.cache.content.results[key]?.hasMore ?? false);
  const isOffline = useIsOffline();
  const [pageStatus, setPageStatus] = useState('idle');

  async function loadMore() {
    if (!hasMore || isOffline || pageStatus === 'loading') {
      return;
    }
    setPageStatus('loading');
    try {
      await registry.loadMore(key);
      setPageStatus('idle');
    } catch {
      setPageStatus('failed');
    }
  }

  return {
    ...result,
    hasMore,
    loadMore,
    isLoadingMore: pageStatus === 'loading',
    hasLoadMoreFailed: pageStatus === 'failed',
  };
}
