import fc from 'fast-check';
import { getWonAwards, tallyVotes } from './awardResults.js';

function createBossVotes(nomineeIds) {
  return nomineeIds.map((nomineeId, index) => ({
    award: 'boss',
    voterId: `voter${index}`,
    nomineeId,
    createdAt: index,
  }));
}

function getBossResult(votes) {
  return tallyVotes(votes).find(result => result.award === 'boss');
}

describe('tallyVotes', () => {
  it('picks the nominee with the most votes', () => {
    expect(getBossResult(createBossVotes(['a', 'b', 'b']))).toMatchObject({
      winnerId: 'b',
      votes: 2,
    });
  });

  it('breaks a tie by the earliest first vote, not by who reached the count first', () => {
    expect(getBossResult(createBossVotes(['b', 'a', 'a', 'b'])).winnerId).toBe('b');
  });

  it('ignores the earliest vote when its nominee is not among the tied', () => {
    expect(getBossResult(createBossVotes(['c', 'b', 'a', 'a', 'b'])).winnerId).toBe('b');
  });

  it('returns a null winnerId for each award without votes', () => {
    expect(tallyVotes(createBossVotes(['a']))).toEqual([
      { award: 'butcher', winnerId: null, votes: 0 },
      { award: 'boss', winnerId: 'a', votes: 1 },
      { award: 'wall', winnerId: null, votes: 0 },
    ]);
  });

  it('returns the same result for any input order, also with equal createdAt values', () => {
    const ballots = fc.array(
      fc.record({ nomineeId: fc.constantFrom('a', 'b', 'c'), createdAt: fc.nat(3) }),
    );
    fc.assert(
      fc.property(ballots, fields => {
        const votes = fields.map((vote, index) => ({
          ...vote,
          award: 'boss',
          voterId: `voter${index}`,
        }));
        expect(tallyVotes([...votes].reverse())).toEqual(tallyVotes(votes));
      }),
      { seed: 5 },
    );
  });
});

describe('getWonAwards', () => {
  it('lists each award of the user', () => {
    const match = { winnerByAward: { butcher: 'a', boss: 'b', wall: 'a' } };
    expect(getWonAwards(match, 'a')).toEqual(['butcher', 'wall']);
  });

  it('returns no award before the results', () => {
    expect(getWonAwards({ winnerByAward: null }, 'a')).toEqual([]);
  });
});
