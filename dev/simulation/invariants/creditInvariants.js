import { AWARDS, isPlayedOrClosed } from '../../../functions/src/domain/index.js';
import { countOccurrences, findDifferences, groupBy, mapValuesById } from './collections.js';

/** Returns, for each played match, the joined players whose account still exists. */
function getPlayedRosters({ matches, profiles }) {
  const userIds = new Set(profiles.map(profile => profile.id));
  return matches
    .filter(isPlayedOrClosed)
    .map(match => match.joinedIds.filter(id => userIds.has(id)));
}

export function checkBalances({ loyaltyBalances, loyaltyLedger }) {
  const entryGroups = groupBy(loyaltyLedger, entry => `${entry.userId}_${entry.complexId}`);
  const sumDeltas = entries => entries.reduce((sum, entry) => sum + entry.delta, 0);
  return [
    ...findDifferences(
      'points',
      mapValuesById(loyaltyBalances, balance => balance.points),
      new Map([...entryGroups].map(([id, entries]) => [id, sumDeltas(entries)])),
    ),
    ...loyaltyBalances
      .filter(balance => balance.points < 0)
      .map(balance => `points of ${balance.id} is negative (${balance.points})`),
  ];
}

/** The expected links are symmetric, so this also checks symmetry. */
export function checkCommunityLinks(state) {
  const linkIds = getPlayedRosters(state).flatMap(userIds =>
    userIds.flatMap(ownerId =>
      userIds.filter(id => id !== ownerId).map(memberId => `${ownerId}_${memberId}`),
    ),
  );
  return findDifferences(
    'matchesTogether',
    mapValuesById(state.communityLinks, link => link.matchesTogether),
    countOccurrences(linkIds),
  );
}

export function checkPlayedMatchCounts(state) {
  return findDifferences(
    'playedMatchCount',
    mapValuesById(state.profiles, profile => profile.playedMatchCount),
    countOccurrences(getPlayedRosters(state).flat()),
  );
}

export function checkAwardCounts({ matches, profiles, awardResults }) {
  const playedMatchIds = new Set(matches.filter(isPlayedOrClosed).map(match => match.id));
  const results = awardResults.filter(result => playedMatchIds.has(result.matchId));
  const countWins = (userId, award) =>
    results.filter(result => result.award === award && result.winnerId === userId).length;
  return AWARDS.flatMap(award =>
    findDifferences(
      `awardCounts.${award}`,
      mapValuesById(profiles, profile => profile.awardCounts[award]),
      mapValuesById(profiles, profile => countWins(profile.id, award)),
    ),
  );
}
