import { createTestUsers, seedMatch } from '../../../dev/factories/index.js';
import { readCollection, readDocument } from '../../support/database.js';

export function getIds(users) {
  return users.map(user => user.id);
}

/** Seeds a match for 6 with new users. `joinedCount` includes the organiser. */
export async function seedRoster({
  joinedCount = 2,
  invitedCount = 0,
  waitlistedCount = 0,
  ...fields
} = {}) {
  const [[organiser, ...joined], invited, waitlisted] = await Promise.all(
    [joinedCount, invitedCount, waitlistedCount].map(count => createTestUsers(count)),
  );
  const users = { organiser, joined, invited, waitlisted };
  const match = await seedMatch({ ...users, maxPlayers: 6, ...fields });
  return { ...users, match, matchId: match.id };
}

export function readMatch(matchId) {
  return readDocument(`matches/${matchId}`);
}

export function readParticipation(matchId, user) {
  return readDocument(`participations/${matchId}_${user.id}`);
}

/** Asserts that the match's arrays agree with its participations and respect its capacity. */
export async function expectConsistentRoster(matchId) {
  const match = await readMatch(matchId);
  const participations = await readCollection('participations', { matchId });
  const getUserIds = (...statuses) =>
    participations
      .filter(({ status }) => statuses.includes(status))
      .map(({ userId }) => userId)
      .sort();

  expect([...match.joinedIds].sort()).toEqual(getUserIds('joined'));
  expect([...match.invitedIds].sort()).toEqual(getUserIds('invited'));
  expect([...match.waitlistIds].sort()).toEqual(getUserIds('waitlisted'));
  expect([...match.memberIds].sort()).toEqual(getUserIds('joined', 'invited', 'waitlisted'));
  expect(match.joinedIds).toHaveLength(
    Math.min(match.maxPlayers, match.joinedIds.length + match.waitlistIds.length),
  );
}
