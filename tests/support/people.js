import { getFirestore } from 'firebase-admin/firestore';
import { createId } from '../../dev/factories/index.js';
import { DAY_MS } from '../../functions/src/domain/index.js';
import { readDocument } from './database.js';

export function readFriendship(first, second) {
  return readDocument(`friendships/${[first.id, second.id].sort().join('_')}`);
}

/** Writes an invite that expires in a day, and returns its code. */
export async function seedAppInvite({ inviter, match, ...fields }) {
  const code = createId().slice(0, 8).toUpperCase();
  await getFirestore()
    .doc(`appInvites/${code}`)
    .set({
      code,
      inviterId: inviter.id,
      matchId: match?.id ?? null,
      acceptedById: null,
      acceptedIds: [],
      createdAt: new Date(),
      expiresAt: new Date(Date.now() + DAY_MS),
      ...fields,
    });
  return code;
}

export async function seedChatMessage({ match, sender, body }) {
  const id = createId();
  await getFirestore()
    .doc(`matches/${match.id}/messages/${id}`)
    .set({ matchId: match.id, senderId: sender.id, body, clientId: id, sentAt: new Date() });
  return { id, matchId: match.id };
}
