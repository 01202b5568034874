import { getFirestore } from 'firebase-admin/firestore';
import { createId } from '../../dev/factories/index.js';
import { readDocument } from './database.js';

export function readFriendship(first, second) {
  return readDocument(`friendships/${[first.id, second.id].sort().join('_')}`);
}

export async function seedChatMessage({ match, sender, body }) {
  const id = createId();
  await getFirestore()
    .doc(`matches/${match.id}/messages/${id}`)
    .set({ matchId: match.id, senderId: sender.id, body, clientId: id, sentAt: new Date() });
  return { id, matchId: match.id };
}
