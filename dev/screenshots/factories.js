// The factories of dev/factories, with realistic default names in place of generated ones.
import * as factories from '../factories/index.js';

export {
  getLocalTime,
  seedBlock,
  seedBookableSlot,
  seedCommunityLink,
  seedFriendship,
  seedLoyaltyPoints,
  seedPitch,
  seedSlot,
} from '../factories/index.js';

export const PLAYER_NAMES = [
  'Ines Moreau',
  'Theo Grant',
  'Karim Haddad',
  'Lucia Romano',
  'Noah Berg',
  'Yuki Tanaka',
  'Ben Adler',
  'Amara Diallo',
  'Mateo Silva',
  'Zoe Laurent',
  'Omar Farouk',
  'Hana Novak',
  'Felix Weber',
];

export function createTestUser(fields) {
  return factories.createTestUser({ displayName: 'Sam Okafor', ...fields });
}

/** `count` is at most 13, the guests of a full match. */
export function createTestUsers(count) {
  return Promise.all(
    PLAYER_NAMES.slice(0, count).map(displayName => createTestUser({ displayName })),
  );
}

/** Unlisted by default, so that the complex list of later scenarios shows only the seed. */
export function seedComplex(fields) {
  return factories.seedComplex({ name: 'Canalside Arena', isListed: false, ...fields });
}

export async function seedMatch({ complex, ...fields }) {
  return factories.seedMatch({ complex: complex ?? (await seedComplex()), ...fields });
}
