import { createTestUser, seedMatch } from '../../dev/factories/index.js';

/** Seeds Sam, Ines and a match that both have joined. */
export async function seedChatMatch(matchFields) {
  const [sam, ines] = await Promise.all([
    createTestUser({ displayName: 'Sam Okafor' }),
    createTestUser({ displayName: 'Ines Moreau' }),
  ]);
  return { sam, ines, match: await seedMatch({ organiser: sam, joined: [ines], ...matchFields }) };
}

export async function openChat(app, match) {
  await app.navigate('MatchDetail', { matchId: match.id });
  await app.press('Chat');
}

export async function sendMessage(app, body) {
  await app.type('Message', body);
  await app.press('Send');
}

/** Returns everything that the app has written to the phone's storage. */
export function getStoredText(app) {
  return [...app.services.storage.items.values()].join('\n');
}

export function getStoredOutbox(app) {
  return JSON.parse(JSON.parse(app.services.storage.items.get('persist:outbox')).messages);
}
