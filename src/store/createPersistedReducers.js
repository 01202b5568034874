import { createMigrate, createTransform, persistReducer } from 'redux-persist';
import { array, object, string } from 'yup';
import { sessionReducer } from '../features/auth/sessionSlice';
import { chatReducer } from '../features/chat/chatSlice';
import { outboxReducer } from '../features/chat/outboxSlice';
import { pendingInviteReducer } from '../features/invites/pendingInviteSlice';
import { profilesReducer } from '../features/profile/profilesSlice';
import { settingsReducer } from '../features/profile/settingsSlice';
import { cacheReducer } from './cacheSlice';
import { pruneCache } from './pruneCache';
import { withAccountOwnership } from './withAccountOwnership';

const WRITE_INTERVAL_MS = 500;

function hasResultPaths(results) {
  return Object.values(results ?? {}).every(result => Array.isArray(result?.paths));
}

const pruneCacheTransform = createTransform(content => pruneCache(content, Date.now()), null, {
  whitelist: ['content'],
});

// To change a slice's stored format, add `migrations: { 2: state => … }`; the highest key is its
// version. Migrated state that lacks `shape` is corrupt. The other options go to redux-persist.
const SLICES = {
  session: {
    reducer: sessionReducer,
    shape: { userId: string().nullable() },
    whitelist: ['userId'],
  },
  settings: { reducer: settingsReducer },
  pendingInvite: { reducer: pendingInviteReducer },
  profiles: { reducer: withAccountOwnership(profilesReducer), shape: { byId: object() } },
  outbox: {
    reducer: withAccountOwnership(outboxReducer),
    shape: {
      messages: array(object({ clientId: string().required(), body: string().required() })),
    },
  },
  chat: {
    reducer: withAccountOwnership(chatReducer),
    shape: { draftByMatchId: object(), readUntilByMatchId: object() },
    blacklist: ['openMatchId'],
    throttle: WRITE_INTERVAL_MS,
  },
  cache: {
    reducer: withAccountOwnership(cacheReducer),
    shape: {
      content: object({
        results: object().required().test(hasResultPaths),
        documents: object().required(),
      }),
    },
    blacklist: ['errors'],
    throttle: WRITE_INTERVAL_MS,
    transforms: [pruneCacheTransform],
  },
};

function persistSlice(storage, key, { reducer, shape, migrations = {}, ...options }) {
  const version = Math.max(1, ...Object.keys(migrations).map(Number));
  async function migrate(storedState) {
    const state = await createMigrate(migrations)(storedState, version);
    return object(shape).isValidSync(state, { strict: true }) ? state : undefined;
  }
  return persistReducer({ key, storage, version, migrate, timeout: 0, ...options }, reducer);
}

/** Each slice has its own storage key, so a corrupt one does not affect the others. */
export function createPersistedReducers(storage) {
  return Object.fromEntries(
    Object.entries(SLICES).map(([key, slice]) => [key, persistSlice(storage, key, slice)]),
  );
}
