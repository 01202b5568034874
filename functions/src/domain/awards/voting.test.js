import { HOUR_MS } from '../common/index.js';
import { getVotingStatus } from './voting.js';

const CLOSING_TIME = 72 * HOUR_MS;
const PLAYED_MATCH = { state: 'played', endsAt: 0, joinedIds: ['a', 'b'], voterIds: [] };

it.each([
  ['open', 'a played match', {}, 0],
  ['open', 'the last millisecond of voting', {}, CLOSING_TIME - 1],
  ['submitted', 'a recorded voter', { voterIds: ['a'] }, 0],
  ['counting', 'the closing time without results', {}, CLOSING_TIME],
  ['results', 'early results', { resultsComputedAt: 1 }, 1],
  ['results', 'a closed match', { state: 'closed', resultsComputedAt: 1 }, CLOSING_TIME],
  ['unavailable', 'an upcoming match', { state: 'upcoming' }, 0],
  ['unavailable', 'a no-show after results', { state: 'cancelled', resultsComputedAt: 1 }, 1],
  ['unavailable', 'a player alone in the match', { joinedIds: ['a'] }, 0],
  ['unavailable', 'a user who did not join', { joinedIds: ['b', 'c'] }, 0],
])('getVotingStatus returns %s for %s', (expectedStatus, _, fields, now) => {
  expect(getVotingStatus({ ...PLAYED_MATCH, ...fields }, 'a', now)).toBe(expectedStatus);
});
