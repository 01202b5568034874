import { seedAppInvites } from './seedAppInvites.js';
import { seedComplexes } from './seedComplexes.js';
import { seedMatches } from './seedMatches.js';
import { seedMessages } from './seedMessages.js';
import { seedNotifications } from './seedNotifications.js';
import { seedPeople } from './seedPeople.js';
import { seedSlots } from './seedSlots.js';

/** Fills empty emulators with sample data, dated from `now`. Needs an initialised admin app. */
export async function seedDatabase({ now = Date.now() } = {}) {
  const [venues] = await Promise.all([seedComplexes(), seedPeople(now)]);
  await seedSlots(venues, now);
  const matchById = await seedMatches(venues, now);
  await Promise.all([
    seedMessages(matchById.next, now),
    seedNotifications(matchById, now),
    seedAppInvites(matchById, now),
  ]);
}
