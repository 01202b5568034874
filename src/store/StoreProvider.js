import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { createStore } from './createStore';

/** Renders `children` once the persisted state is loaded. */
export function StoreProvider({ storage, children }) {
  const [{ store, persistor }] = useState(() => createStore(storage));

  // The system may end the process in the background, before a throttled write is due.
  useEffect(() => {
    persistor.persist();
    const subscription = AppState.addEventListener('change', persistor.flush);
    return () => {
      subscription.remove();
      persistor.flush();
      // Android can mount a new app in the same process, whose data this store must not overwrite.
      persistor.pause();
    };
  }, [persistor]);

  return (
    <Provider store={store}>
      <PersistGate persistor={persistor}>{children}</PersistGate>
    </Provider>
  );
}
