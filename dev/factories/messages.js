import { getFirestore } from 'firebase-admin/firestore';
import { createId } from './createId.js';

/** Writes each `{ sender, body, sentAt?, clientId? }` to the chat of `match`. */
export async function seedChat(match, messages, db = getFirestore()) {
  const batch = db.batch();
  for (const { sender, body, sentAt = Date.now(), clientId = createId() } of messages) {
    batch.set(db.doc(`matches/${match.id}/messages/${clientId}`), {
      matchId: match.id,
      senderId: sender.id,
      body,
      clientId,
      sentAt: new Date(sentAt),
    });
  }
  await batch.commit();
}

/** Returns "Message <first>" to "Message <last>" for `seedChat`, a second apart, in the past. */
export function createNumberedMessages(sender, first, last) {
  return Array.from({ length: last - first + 1 }, (_, index) => ({
    sender,
    body: `Message ${first + index}`,
    sentAt: Date.parse('2026-06-01T12:00Z') + (first + index) * 1000,
  }));
}
