import { NOTIFICATION_TYPES } from '@five-side/functions/domain';

/**
 * True for a chat notification whose chat is open, or whose message the player has read: the
 * trigger runs after the message arrives, by which time the chat may be closed.
 */
export function isSeenInChat({ chat }, { type, matchId, sentAt }) {
  return (
    type === NOTIFICATION_TYPES.chatMessage &&
    (chat.openMatchId === matchId || sentAt <= chat.readUntilByMatchId[matchId])
  );
}
