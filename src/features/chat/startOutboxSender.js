import { selectIsOffline } from '../../store/connectivitySlice';
import { messageRejected, messageSent, selectPendingMessages } from './outboxSlice';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/**
 * Sends pending messages one at a time, in order, while online. `deliver(message)` resolves to
 * whether the server holds the message, and rejects when a retry may succeed. It subscribes to the
 * store, so that a send does not wait for a render. Returns the function that stops it.
 */
export function startOutboxSender({ store, deliver, onRejected }) {
  let isStopped = false;
  let isSending = false;
  let failureCount = 0;
  let retryTimer = null;

  function clearRetryTimer() {
    clearTimeout(retryTimer);
    retryTimer = null;
  }

  function scheduleRetry() {
    const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    failureCount += 1;
    retryTimer = setTimeout(() => {
      clearRetryTimer();
      sendNextMessage();
    }, delayMs);
  }

  function recordOutcome({ clientId }, isDelivered) {
    failureCount = 0;
    if (isDelivered) {
      store.dispatch(messageSent({ clientId, sentAt: Date.now() }));
    } else {
      store.dispatch(messageRejected(clientId));
      onRejected();
    }
  }

  async function sendNextMessage() {
    const state = store.getState();
    if (selectIsOffline(state)) {
      // Reconnection then sends at once.
      clearRetryTimer();
      return;
    }
    const [message] = selectPendingMessages(state);
    if (!message || isSending || retryTimer) {
      return;
    }
    isSending = true;
    const [outcome] = await Promise.allSettled([deliver(message)]);
    isSending = false;
    if (isStopped) {
      return;
    }
    if (outcome.status === 'fulfilled') {
      // Its dispatch starts the next message.
      recordOutcome(message, outcome.value);
    } else {
      scheduleRetry();
    }
  }

  const unsubscribe = store.subscribe(sendNextMessage);
  sendNextMessage();
  return function stopOutboxSender() {
    isStopped = true;
    unsubscribe();
    clearRetryTimer();
  };
}
