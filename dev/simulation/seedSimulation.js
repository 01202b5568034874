import { getFirestore } from 'firebase-admin/firestore';
import { createTestUser, seedComplex, seedFriendship, seedPitch } from '../factories/index.js';

export const MANAGER_ID = 'manager';
export const COMPLEX_ID = 'complex';
export const PITCH_IDS = ['pitch-1', 'pitch-2'];
export const PLAYER_COUNT = 12;

export function createSlotTemplate({ opensAt, closesAt, slotDurationMinutes }) {
  const weeklyHours = [1, 2, 3, 4, 5, 6, 7].map(weekday => ({ weekday, opensAt, closesAt }));
  return { slotDurationMinutes, weeklyHours };
}

export async function readPlayerIds() {
  const players = getFirestore().collection('profiles').where('role', '==', 'player');
  return (await players.select().get()).docs.map(snapshot => snapshot.id);
}

/** Adds a player who is friends with every other player. */
export async function seedPlayer(id) {
  const otherIds = (await readPlayerIds()).filter(otherId => otherId !== id);
  const player = await createTestUser({ id });
  await Promise.all(otherIds.map(otherId => seedFriendship(player, { id: otherId })));
}

/** Writes the manager, one partner complex where two matches earn a free game, and the players. */
export async function seedSimulation() {
  await createTestUser({ id: MANAGER_ID, role: 'manager' });
  const complex = await seedComplex({
    id: COMPLEX_ID,
    name: 'Simulation Arena',
    managerId: MANAGER_ID,
    isPartner: true,
    pointsForFreeGame: 20,
    slotTemplate: createSlotTemplate({
      opensAt: '20:00',
      closesAt: '01:00',
      slotDurationMinutes: 60,
    }),
  });
  await Promise.all(PITCH_IDS.map(id => seedPitch({ complex, id })));
  for (let index = 1; index <= PLAYER_COUNT; index += 1) {
    await seedPlayer(`player-${index}`);
  }
}
