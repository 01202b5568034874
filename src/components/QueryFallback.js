import { View } from 'react-native';
import { useIsOffline } from '../store/connectivitySlice';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { SkeletonList } from './Skeleton';

/**
 * What to show while a query's `data` is undefined: its error with Retry, a note that it was never
 * loaded when offline, or else `skeleton`. Pass `queries` when a screen waits for several.
 */
export function QueryFallback({ query, queries = [query], skeleton = <SkeletonList /> }) {
  const isOffline = useIsOffline();
  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title="Not available offline"
        message="This hasn't been loaded on this phone yet. It will appear when you reconnect."
      />
    );
  }
  if (queries.some(({ error }) => error)) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="Couldn't load this"
        message="Something went wrong. Try again."
      >
        <Button
          title="Retry"
          icon="refresh"
          variant="secondary"
          onPress={() => queries.forEach(({ retry }) => retry())}
        />
      </EmptyState>
    );
  }
  return (
    <View accessible role="progressbar" aria-label="Loading">
      {skeleton}
    </View>
  );
}
