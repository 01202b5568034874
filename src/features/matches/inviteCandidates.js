import { matchesSearchWords, splitSearchWords } from '@five-side/functions/domain';

const SECTION_TITLES = ['Last time', 'Friends', 'Community'];

function compareCandidates(first, second) {
  return (
    second.matchesTogether - first.matchesTogether ||
    Number(first.sortKey > second.sortKey) - Number(first.sortKey < second.sortKey)
  );
}

/** Normalises and sorts once, so that a search keystroke only filters. */
export function createCandidates({ profiles, friendIds, communityLinks, formerPlayerIds }) {
  const friendIdSet = new Set(friendIds);
  const matchCountById = new Map(communityLinks.map(link => [link.memberId, link.matchesTogether]));

  return profiles
    .filter(profile => !profile.isDeleted)
    .map(profile => {
      const words = profile.isLoading ? [] : splitSearchWords(profile.displayName);
      const isFormerPlayer = formerPlayerIds.includes(profile.id);
      const relationTitle = friendIdSet.has(profile.id) ? 'Friends' : 'Community';
      return {
        id: profile.id,
        profile,
        words,
        sortKey: words.join(' '),
        matchesTogether: matchCountById.get(profile.id) ?? 0,
        isFormerPlayer,
        sectionTitle: isFormerPlayer ? 'Last time' : relationTitle,
      };
    })
    .sort(compareCandidates);
}

/** Returns the non-empty sections of the candidates whose name matches `searchText`. */
export function getCandidateSections(candidates, searchText) {
  const queryWords = splitSearchWords(searchText);
  const results = candidates.filter(({ words }) => matchesSearchWords(words, queryWords));
  return SECTION_TITLES.map(title => ({
    key: title,
    data: results.filter(({ sectionTitle }) => sectionTitle === title),
  })).filter(({ data }) => data.length > 0);
}
