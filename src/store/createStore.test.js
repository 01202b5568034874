import { waitFor } from '@testing-library/react-native';
import { createFakeStorage } from '../../dev/fakes/createFakeStorage';
import { draftChanged } from '../features/chat/chatSlice';
import { MAX_OUTBOX_COUNT, messageQueued } from '../features/chat/outboxSlice';
import { accountChanged } from './accountChanged';
import { queryReleased, resultReceived, resultRemoved } from './cacheSlice';
import { createStore } from './createStore';
import storedStateV1 from './storedStateV1.fixture.json';
import { selectQueryDocuments } from './useLiveQuery';

const MESSAGE = { clientId: 'first', matchId: 'match', senderId: 'sam', body: 'Unsent' };
let storage, store, persistor;

async function openStore() {
  ({ store, persistor } = createStore(storage));
  await waitFor(() => expect(persistor.getState().bootstrapped).toBe(true), { interval: 1 });
}

async function restartStore(changeStorage) {
  await persistor.flush();
  changeStorage?.();
  await openStore();
}

function receiveResult(key, documentsByPath, hasMore) {
  const paths = Object.keys(documentsByPath);
  store.dispatch(resultReceived({ key, paths, documentsByPath, hasMore }));
}

function getDocuments(key) {
  return selectQueryDocuments(store.getState(), key);
}

function getLargestByteCount() {
  return Math.max(...[...storage.items.values()].map(value => Buffer.byteLength(value)));
}

function serialize(state) {
  const entries = Object.entries(state).map(([key, value]) => [key, JSON.stringify(value)]);
  return JSON.stringify(Object.fromEntries(entries));
}

beforeEach(async () => {
  storage = createFakeStorage();
  await openStore();
  store.dispatch(accountChanged('sam'));
  store.dispatch(messageQueued(MESSAGE));
  receiveResult('matches', { 'matches/match': { id: 'match' } });
});

it('restores the cache and the outbox', async () => {
  await restartStore();
  expect(getDocuments('matches')).toEqual([{ id: 'match' }]);
  expect(store.getState().outbox.messages).toMatchObject([MESSAGE]);
});

// The fixture is what released apps have stored. Never edit it: write a migration.
it('opens every key of storage format 1 whole', async () => {
  await restartStore(() => {
    for (const [key, state] of Object.entries(storedStateV1)) {
      storage.items.set(`persist:${key}`, serialize({ ...state, _persist: { version: 1 } }));
    }
  });
  expect(store.getState()).toMatchObject(storedStateV1);
});

it.each([
  ['truncated JSON', () => '{"content":"{\\"res'],
  ['JSON of another type', () => 'null'],
  ['null content', state => serialize({ ...state, content: null })],
  [
    'a result without paths',
    state => serialize({ ...state, content: { results: { matches: {} }, documents: {} } }),
  ],
])('discards a cache of %s and keeps the outbox', async (_, corrupt) => {
  await restartStore(() => storage.items.set('persist:cache', corrupt(store.getState().cache)));
  expect(getDocuments('matches')).toBeUndefined();
  expect(store.getState().outbox.messages).toMatchObject([MESSAGE]);
});

it.each([null, 'ines'])('clears the storage at once when the account becomes %s', async userId => {
  store.dispatch(draftChanged({ matchId: 'match', text: 'Draft' }));
  await persistor.flush();
  store.dispatch(accountChanged(userId));
  expect([...storage.items.values()].join()).not.toMatch(/sam|Unsent|Draft|matches\/match/);
});

it('removes the documents of a removed result, except shared ones', () => {
  receiveResult('other', { 'matches/match': { id: 'match' }, 'matches/other': { id: 'other' } });
  store.dispatch(resultRemoved('other'));
  expect(Object.keys(store.getState().cache.content.documents)).toEqual(['matches/match']);
});

describe.each([
  ['usual text', 'Bringing the bibs and a spare ball, see you at the gate'],
  ['3-byte characters', '球'.repeat(1000)],
  ['quotation marks', '"'.repeat(1000)],
])('with messages of %s', (_, body) => {
  it('stays under 1 MB per key after 52 weekly chats, and keeps the latest', async () => {
    for (let week = 1; week <= 52; week += 1) {
      const key = `messages/week${week}`;
      const entries = Array.from({ length: 150 }, (__, index) => [
        `matches/week${week}/messages/${index}`,
        { ...MESSAGE, body, sentAt: index },
      ]);
      receiveResult(key, Object.fromEntries(entries), false);
      store.dispatch(queryReleased({ key, releasedAt: week }));
    }
    await restartStore();
    expect(getLargestByteCount()).toBeLessThan(1_000_000);
    expect(getDocuments('messages/week52')).toHaveLength(100);
    expect(getDocuments('messages/week1')).toBeUndefined();
    expect(getDocuments('matches')).toHaveLength(1);
  });

  it('stays under 1 MB per key with a full outbox and 500 drafts', async () => {
    for (let index = 1; index < MAX_OUTBOX_COUNT; index += 1) {
      store.dispatch(messageQueued({ ...MESSAGE, clientId: `message${index}`, body }));
    }
    for (let index = 0; index < 500; index += 1) {
      store.dispatch(draftChanged({ matchId: `match${index}`, text: body.repeat(5) }));
    }
    await persistor.flush();
    expect(getLargestByteCount()).toBeLessThan(1_000_000);
  });
});
