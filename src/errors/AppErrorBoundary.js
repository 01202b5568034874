import { ErrorBoundary } from 'react-error-boundary';
import { useDispatch } from 'react-redux';
import { Button, EmptyState, Screen } from '../components';
import { cacheCleared } from '../store/cacheSlice';

function CrashScreen({ resetErrorBoundary }) {
  return (
    <Screen>
      <EmptyState
        icon="whistle"
        title="Something went wrong"
        message="Your bookings and messages are safe. Let's kick off again."
      >
        <Button title="Back to Home" onPress={resetErrorBoundary} />
      </EmptyState>
    </Screen>
  );
}

/** A reset drops the cached documents, in case one of them caused the error. The outbox stays. */
export function AppErrorBoundary({ children }) {
  const dispatch = useDispatch();
  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onReset={() => dispatch(cacheCleared())}>
      {children}
    </ErrorBoundary>
  );
}
