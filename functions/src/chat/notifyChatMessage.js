import { onDocumentCreated } from 'firebase-functions/firestore';
import { createContext } from '../core/createContext.js';
import { parseSnapshot } from '../core/documents.js';
import { createMatchPushes, sendPushes } from '../core/pushes.js';
import { NOTIFICATION_TYPES, REGION } from '../domain/index.js';

async function notifyJoinedPlayers(context, { matchId, senderId, sentAt }) {
  const [matchSnapshot, blocks] = await Promise.all([
    context.db.doc(`matches/${matchId}`).get(),
    context.db.collection('blocks').where('blockedId', '==', senderId).get(),
  ]);
  const match = parseSnapshot(matchSnapshot);
  const blockerIds = blocks.docs.map(block => block.get('ownerId'));
  const pushes = createMatchPushes(
    match.joinedIds.filter(userId => !blockerIds.includes(userId)),
    { type: NOTIFICATION_TYPES.chatMessage, match, actorId: senderId },
  );
  // The gateway compares `sentAt` to drop a repeated or late delivery. The text is left out, so
  // that no copy outlives the message or the recipient's access to it.
  await sendPushes(
    context,
    pushes.map(({ userId, payload }) => ({ userId, payload: { ...payload, sentAt } })),
  );
}

export function createNotifyChatMessage(dependencies) {
  return onDocumentCreated(
    { region: REGION, document: 'matches/{matchId}/messages/{clientId}' },
    event => notifyJoinedPlayers(createContext(dependencies), parseSnapshot(event.data)),
  );
}
