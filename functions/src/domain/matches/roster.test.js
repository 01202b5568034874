import fc from 'fast-check';
import { getNextRoster } from './roster.js';

const NOW = 0;
const FULL_MATCH = {
  state: 'upcoming',
  startsAt: NOW + 1,
  maxPlayers: 6,
  joinedIds: ['a', 'b', 'c', 'd', 'e', 'f'],
  invitedIds: [],
  waitlistIds: ['g', 'h'],
  teams: { home: ['a', 'b', 'c'], away: ['d', 'e', 'f'] },
};

it('promotes nobody once the match has started', () => {
  expect(getNextRoster(FULL_MATCH, { b: 'left' }, FULL_MATCH.startsAt).promotedIds).toEqual([]);
});

it('moves one player over when two leave the same team', () => {
  const { fields } = getNextRoster(
    { ...FULL_MATCH, waitlistIds: [] },
    { a: 'left', b: 'left' },
    NOW,
  );

  expect(fields.teams).toEqual({ home: ['c', 'f'], away: ['d', 'e'] });
});

it('keeps the arrays and teams consistent through any sequence of changes', () => {
  const change = fc.tuple(
    fc.constantFrom(...'abcdefghij'),
    fc.constantFrom('invited', 'waitlisted', 'left'),
  );

  fc.assert(
    fc.property(fc.array(change, { maxLength: 30 }), changes => {
      const { joinedIds, invitedIds, waitlistIds, teams } = changes.reduce(
        (match, [userId, status]) => ({
          ...match,
          ...getNextRoster(match, { [userId]: status }, NOW).fields,
        }),
        FULL_MATCH,
      );
      const memberIds = [...joinedIds, ...invitedIds, ...waitlistIds];

      expect(new Set(memberIds).size).toBe(memberIds.length);
      expect(joinedIds).toHaveLength(Math.min(6, joinedIds.length + waitlistIds.length));
      expect([...teams.home, ...teams.away].sort()).toEqual([...joinedIds].sort());
      expect(Math.abs(teams.home.length - teams.away.length)).toBeLessThanOrEqual(1);
    }),
    { seed: 1 },
  );
});
