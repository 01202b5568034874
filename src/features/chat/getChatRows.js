import {
  addCalendarDays,
  formatCalendarDate,
  formatTime,
  getCalendarDate,
  MINUTE_MS,
} from '@five-side/functions/domain';

const MAX_RUN_GAP_MS = 5 * MINUTE_MS;

function isSent(message) {
  return message.status === 'sent';
}

function formatDay(date, today) {
  const labelByDate = { [today]: 'Today', [addCalendarDays(today, -1)]: 'Yesterday' };
  const isCurrentYear = formatCalendarDate(date, 'YYYY') === formatCalendarDate(today, 'YYYY');
  return labelByDate[date] ?? formatCalendarDate(date, isCurrentYear ? 'ddd D MMM' : 'D MMM YYYY');
}

function continuesRun(message, previous) {
  if (previous?.senderId !== message.senderId || previous.date !== message.date) {
    return false;
  }
  return isSent(message) && isSent(previous) && message.sentAt - previous.sentAt <= MAX_RUN_GAP_MS;
}

/** The outbox entry stands for a message until the chat holds it with the server's `sentAt`. */
function mergeMessages(messages, outboxMessages) {
  const sentMessages = messages.filter(message => message.sentAt !== null);
  const sentIds = new Set(sentMessages.map(message => message.clientId));
  return [
    ...outboxMessages.filter(message => !sentIds.has(message.clientId)).reverse(),
    ...sentMessages.map(message => ({ ...message, status: 'sent' })),
  ];
}

/**
 * Returns the rows of the inverted list, newest first, as `messages` is; `outboxMessages` is oldest
 * first. Each row holds only primitives, so that a memoised row renders only when it changes.
 */
export function getChatRows({ messages, outboxMessages, blockedIds, timezone, today }) {
  const entries = mergeMessages(messages, outboxMessages)
    .filter(message => !blockedIds.includes(message.senderId))
    .map(message => ({
      ...message,
      date: isSent(message) ? getCalendarDate(message.sentAt, timezone) : today,
      time: isSent(message) ? formatTime(message.sentAt, timezone) : null,
    }));

  return entries.map((message, index) => {
    const previous = entries[index + 1];
    const next = entries[index - 1];
    const isRunStart = !continuesRun(message, previous);
    return {
      clientId: message.clientId,
      senderId: message.senderId,
      body: message.body,
      status: message.status,
      time: message.time,
      dayLabel: message.date === previous?.date ? null : formatDay(message.date, today),
      isRunStart,
      isRunEnd: !next || !continuesRun(next, message),
      hasCaption: isRunStart || message.time !== previous.time,
    };
  });
}
