import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { accountChanged } from './accountChanged';
import { connectivityReducer } from './connectivitySlice';
import { createPersistedReducers } from './createPersistedReducers';

export function createStore(storage) {
  const listeners = createListenerMiddleware();
  const store = configureStore({
    reducer: { connectivity: connectivityReducer, ...createPersistedReducers(storage) },
    // These development checks walk the whole cache on each action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }).prepend(
        listeners.middleware,
      ),
  });
  const persistor = persistStore(store, null, () => {
    // Auth needs the network to restore its user, so persisted data opens under the stored id.
    const { userId } = store.getState().session;
    if (userId) {
      store.dispatch(accountChanged(userId));
    }
  });
  // The previous account's data leaves the storage at once, not at the next throttled write.
  listeners.startListening({ actionCreator: accountChanged, effect: () => persistor.flush() });
  return { store, persistor };
}
