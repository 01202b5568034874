import { getFirestore } from 'firebase-admin/firestore';
import { MINUTE_MS } from '../../functions/src/domain/index.js';

const MESSAGES = [
  { senderId: 'sam', ageMinutes: 1500, body: 'Same time as last week. Who is in?' },
  { senderId: 'ines', ageMinutes: 1490, body: "I'm in, and I'm bringing Mateo." },
  { senderId: 'tom', ageMinutes: 95, body: 'Søren is coming too. He says he will go in goal.' },
  { senderId: 'sam', ageMinutes: 88, body: 'Great. I have the ball. Can someone bring bibs?' },
  { senderId: 'karim', ageMinutes: 12, body: 'Bibs are on me. Washed this time, promise.' },
];

/** Writes the chat of `match`. The message trigger then marks it unread for the players. */
export async function seedMessages(match, now) {
  const db = getFirestore();
  const batch = db.batch();
  for (const [index, { senderId, ageMinutes, body }] of MESSAGES.entries()) {
    const clientId = `message-${index + 1}`;
    batch.set(db.doc(`matches/${match.id}/messages/${clientId}`), {
      matchId: match.id,
      senderId,
      body,
      clientId,
      sentAt: new Date(now - ageMinutes * MINUTE_MS),
    });
  }
  await batch.commit();
}
