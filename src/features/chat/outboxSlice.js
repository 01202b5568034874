import { createSlice } from '@reduxjs/toolkit';
import { resultReceived, resultRemoved } from '../../store/cacheSlice';
import { parseMessagesQueryKey } from './chatApi';

// At most about 3 kB each, which keeps the storage key under 1 MB.
export const MAX_OUTBOX_COUNT = 200;
// A sent message that a result this much later lacks is on an older page, or has been removed.
const MAX_SNAPSHOT_DELAY_MS = 10_000;

function removeMessages(state, predicate) {
  if (state.messages.some(predicate)) {
    state.messages = state.messages.filter(message => !predicate(message));
  }
}

function updateMessage(state, clientId, fields) {
  const message = state.messages.find(other => other.clientId === clientId);
  // The chat's listener can confirm and remove a message before its write is acknowledged.
  if (message) {
    Object.assign(message, fields);
  }
}

// A message's `status` is 'pending', 'failed' or 'sent'. A sent one stays until the chat holds it,
// so that it never disappears between its acknowledgement and its snapshot.
const outboxSlice = createSlice({
  name: 'outbox',
  initialState: { messages: [] },
  reducers: {
    /** Queues `{ clientId, matchId, senderId, body }` last, replacing an earlier attempt. */
    messageQueued(state, { payload: { clientId, matchId, senderId, body } }) {
      removeMessages(state, message => message.clientId === clientId);
      if (state.messages.length >= MAX_OUTBOX_COUNT) {
        removeMessages(state, message => message.status === 'sent');
      }
      state.messages.push({ clientId, matchId, senderId, body, status: 'pending' });
    },
    messageSent(state, { payload: { clientId, sentAt } }) {
      updateMessage(state, clientId, { status: 'sent', sentAt });
    },
    messageRejected(state, { payload: clientId }) {
      updateMessage(state, clientId, { status: 'failed' });
    },
    messageDiscarded(state, { payload: clientId }) {
      removeMessages(state, message => message.clientId === clientId);
    },
  },
  extraReducers: builder => {
    builder.addCase(resultReceived, (state, { payload: { key, documentsByPath, receivedAt } }) => {
      const chatMatchId = parseMessagesQueryKey(key);
      removeMessages(
        state,
        ({ matchId, clientId, status, sentAt }) =>
          matchId === chatMatchId &&
          (`matches/${matchId}/messages/${clientId}` in documentsByPath ||
            (status === 'sent' && receivedAt - sentAt > MAX_SNAPSHOT_DELAY_MS)),
      );
    });
    builder.addCase(resultRemoved, (state, { payload: key }) => {
      const chatMatchId = parseMessagesQueryKey(key);
      removeMessages(state, ({ matchId, status }) => matchId === chatMatchId && status === 'sent');
    });
  },
});

export const { messageQueued, messageSent, messageRejected, messageDiscarded } =
  outboxSlice.actions;
export const outboxReducer = outboxSlice.reducer;

export function selectPendingMessages(state) {
  return state.outbox.messages.filter(message => message.status === 'pending');
}

export function selectFailedMessages(state) {
  return state.outbox.messages.filter(message => message.status === 'failed');
}

export function selectIsOutboxFull(state) {
  const unsentMessages = state.outbox.messages.filter(message => message.status !== 'sent');
  return unsentMessages.length >= MAX_OUTBOX_COUNT;
}
