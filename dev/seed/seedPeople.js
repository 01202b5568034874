import { DAY_MS } from '../../functions/src/domain/index.js';
import { createTestUser, seedFriendship } from '../factories/index.js';
import { TEST_ACCOUNTS } from '../testAccounts.js';

// Older than the first sample match.
const ACCOUNT_AGE_MS = 120 * DAY_MS;

const OTHER_NAMES_BY_ID = {
  tom: 'Tom Becker',
  karim: 'Karim Haddad',
  lucia: 'Lucía Pereira',
  eleonore: 'Éléonore Garnier',
  soren: 'Søren Dahl',
  lukasz: 'Łukasz Nowak',
  nico: 'Nico Olivera',
  valentina: 'Valentina Sosa',
  joaquin: 'Joaquín Acosta',
  priya: 'Priya Nair',
  diego: 'Diego Cabrera',
  maximiliano: 'Maximiliano Etcheverry Larrosa',
  otherManager: 'Gonzalo Ferreira',
};

const FIELDS_BY_ID = {
  manager: { role: 'manager' },
  newManager: { role: 'manager' },
  otherManager: { role: 'manager' },
  newcomer: { hasProfile: false },
};

const FRIEND_IDS_BY_REQUESTER_ID = {
  sam: ['ines', 'tom', 'karim', 'lucia', 'noah', 'eleonore', 'maximiliano'],
  ines: ['tom', 'mateo', 'valentina', 'priya', 'lucia', 'soren', 'eleonore', 'nico'],
  tom: ['karim', 'soren', 'lukasz', 'diego', 'joaquin'],
  mateo: ['nico', 'joaquin', 'diego', 'valentina'],
  nico: ['joaquin', 'diego', 'lukasz', 'priya', 'maximiliano'],
};

const PENDING_REQUESTS = [
  { requesterId: 'valentina', addresseeId: 'sam' },
  { requesterId: 'sam', addresseeId: 'lukasz' },
];

/** Writes the Auth users, profiles, friendships and friend requests. */
export async function seedPeople(now) {
  const createdAt = new Date(now - ACCOUNT_AGE_MS);
  const accounts = [
    ...TEST_ACCOUNTS.map(({ id, displayName, email }) => ({ id, displayName, email })),
    ...Object.entries(OTHER_NAMES_BY_ID).map(([id, displayName]) => ({ id, displayName })),
  ];
  await Promise.all([
    ...accounts.map(account =>
      createTestUser({ ...account, createdAt, ...FIELDS_BY_ID[account.id] }),
    ),
    ...Object.entries(FRIEND_IDS_BY_REQUESTER_ID).flatMap(([requesterId, friendIds]) =>
      friendIds.map(id => seedFriendship({ id: requesterId }, { id })),
    ),
    ...PENDING_REQUESTS.map(({ requesterId, addresseeId }) =>
      seedFriendship({ id: requesterId }, { id: addresseeId }, { status: 'pending' }),
    ),
  ]);
}
