import { createEventSource } from './createEventSource.js';

export function createFakeNetwork({ isConnected = true } = {}) {
  const changes = createEventSource();
  return {
    subscribe(listener) {
      listener(isConnected);
      return changes.subscribe(listener);
    },
    isConnected: () => isConnected,
    setConnected(value) {
      isConnected = value;
      changes.emit(value);
    },
  };
}
