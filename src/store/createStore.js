import { configureStore } from '@reduxjs/toolkit';
import { createTransform, persistReducer, persistStore } from 'redux-persist';
import { sessionReducer } from '../features/auth/sessionSlice';
import { pendingInviteReducer } from '../features/invites/pendingInviteSlice';
import { profilesReducer } from '../features/profile/profilesSlice';
import { settingsReducer } from '../features/profile/settingsSlice';
import { accountChanged } from './accountChanged';
import { cacheReducer } from './cacheSlice';
import { connectivityReducer } from './connectivitySlice';
import { pruneCache } from './pruneCache';
import { withAccountOwnership } from './withAccountOwnership';

const STORAGE_FORMAT_VERSION = 1;
const CACHE_WRITE_INTERVAL_MS = 500;

const pruneCacheTransform = createTransform(content => pruneCache(content, Date.now()), null, {
  whitelist: ['content'],
});

/** Each slice has its own storage key, so a corrupt one does not affect the others. */
function createReducers(storage) {
  const persist = (key, reducer, options) =>
    persistReducer(
      { key, storage, version: STORAGE_FORMAT_VERSION, timeout: 0, ...options },
      reducer,
    );

  return {
    connectivity: connectivityReducer,
    session: persist('session', sessionReducer, { whitelist: ['userId'] }),
    settings: persist('settings', settingsReducer),
    pendingInvite: persist('pendingInvite', pendingInviteReducer),
    profiles: persist('profiles', withAccountOwnership(profilesReducer)),
    cache: persist('cache', withAccountOwnership(cacheReducer), {
      blacklist: ['errors'],
      throttle: CACHE_WRITE_INTERVAL_MS,
      transforms: [pruneCacheTransform],
    }),
  };
}

export function createStore(storage) {
  const store = configureStore({
    reducer: createReducers(storage),
    // These development checks walk the whole cache on each action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
  const persistor = persistStore(store, null, () => {
    // Auth needs the network to restore its user, so persisted data opens under the stored id.
    const { userId } = store.getState().session;
    if (userId) {
      store.dispatch(accountChanged(userId));
    }
  });
  return { store, persistor };
}
