import { LIMITS } from '../common/index.js';

/** A match has one chat notification per player, which is also the chat's unread mark. */
export function getChatNotificationId(matchId) {
  return `chat_${matchId}`;
}

export function canReadChat(match, userId) {
  return match.joinedIds.includes(userId);
}

export function isChatReadOnly(match) {
  return match.state === 'cancelled';
}

/** Returns the `body` to send for typed `text`. Line breaks inside it are kept. */
export function toMessageBody(text) {
  return text.trim();
}

/** Mirrors `isValidMessage` in firestore.rules, which enforces it. */
export function isValidMessageBody(body) {
  return body.length > 0 && body.length <= LIMITS.maxMessageLength;
}
