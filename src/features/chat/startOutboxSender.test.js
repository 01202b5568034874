import { configureStore } from '@reduxjs/toolkit';
import { resultReceived } from '../../store/cacheSlice';
import { connectivityReducer, deviceConnectionChanged } from '../../store/connectivitySlice';
import { messageQueued, outboxReducer } from './outboxSlice';
import { startOutboxSender } from './startOutboxSender';

let store, deliver, stopOutboxSender;

beforeEach(() => {
  jest.useFakeTimers();
  store = configureStore({ reducer: { connectivity: connectivityReducer, outbox: outboxReducer } });
  deliver = jest.fn().mockResolvedValue(true);
  stopOutboxSender = startOutboxSender({ store, deliver, onRejected: () => {} });
});

afterEach(() => {
  stopOutboxSender();
  jest.useRealTimers();
});

function queueMessages(...clientIds) {
  for (const clientId of clientIds) {
    store.dispatch(messageQueued({ clientId, matchId: 'match', senderId: 'sam', body: 'Hi' }));
  }
  return jest.advanceTimersByTimeAsync(0);
}

function getAttemptedIds() {
  return deliver.mock.calls.map(([message]) => message.clientId);
}

function getStatuses() {
  return store.getState().outbox.messages.map(message => message.status);
}

function receiveChatResult(documentsByPath) {
  const result = { key: 'messages/match', documentsByPath, receivedAt: Date.now() };
  store.dispatch(resultReceived(result));
}

it('continues after a rejected message', async () => {
  deliver.mockResolvedValueOnce(false);
  await queueMessages('first', 'second');
  expect(getStatuses()).toEqual(['failed', 'sent']);
});

it('retries a temporary failure with backoff, before any later message', async () => {
  deliver.mockRejectedValueOnce(new Error()).mockRejectedValueOnce(new Error());
  await queueMessages('first', 'second');
  await jest.advanceTimersByTimeAsync(2999);
  expect(getAttemptedIds()).toEqual(['first', 'first']);
  await jest.advanceTimersByTimeAsync(1);
  expect(getAttemptedIds()).toEqual(['first', 'first', 'first', 'second']);
});

it('retries at once on reconnection', async () => {
  deliver.mockRejectedValueOnce(new Error());
  await queueMessages('first');
  store.dispatch(deviceConnectionChanged(false));
  store.dispatch(deviceConnectionChanged(true));
  expect(getAttemptedIds()).toEqual(['first', 'first']);
});

it('sends nothing after it is stopped', async () => {
  const firstAttempt = queueMessages('first', 'second');
  stopOutboxSender();
  await firstAttempt;
  expect(getAttemptedIds()).toEqual(['first']);
});

it('keeps a sent message until the chat holds it', async () => {
  await queueMessages('first', 'second');
  receiveChatResult({ 'matches/match/messages/first': {} });
  expect(store.getState().outbox.messages).toMatchObject([{ clientId: 'second' }]);
});

it('drops a sent message that a result 11 seconds later lacks', async () => {
  await queueMessages('first');
  await jest.advanceTimersByTimeAsync(11_000);
  receiveChatResult({});
  expect(getStatuses()).toEqual([]);
});
