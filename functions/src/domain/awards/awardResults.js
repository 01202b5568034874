import { AWARDS } from './voting.js';

// `voterId` orders votes that share a millisecond, so the result never depends on the input order.
function compareVotes(first, second) {
  return first.createdAt - second.createdAt || (first.voterId < second.voterId ? -1 : 1);
}

function tallyAward(votes) {
  // A Map iterates in insertion order, so a tie keeps the nominee whose first vote came earliest.
  const voteCountByNomineeId = new Map();
  for (const { nomineeId } of [...votes].sort(compareVotes)) {
    voteCountByNomineeId.set(nomineeId, (voteCountByNomineeId.get(nomineeId) ?? 0) + 1);
  }
  let result = { winnerId: null, votes: 0 };
  for (const [nomineeId, voteCount] of voteCountByNomineeId) {
    if (voteCount > result.votes) {
      result = { winnerId: nomineeId, votes: voteCount };
    }
  }
  return result;
}

/** Returns `{ award, winnerId, votes }` for each award. `winnerId` is null without votes. */
export function tallyVotes(votes) {
  return AWARDS.map(award => ({
    award,
    ...tallyAward(votes.filter(vote => vote.award === award)),
  }));
}

export function getWonAwards(match, userId) {
  return AWARDS.filter(award => match.winnerByAward?.[award] === userId);
}
