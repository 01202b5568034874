import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Returns 'active', 'background' or, under a system prompt on iOS, 'inactive'. */
export function useAppState() {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
}
