const SECTION_TITLES = ['Last time', 'Friends', 'Community'];

/** Returns one entry per player who still has an account. */
export function createCandidates({ profiles, friendIds, communityLinks, formerPlayerIds }) {
  const friendIdSet = new Set(friendIds);
  const matchCountById = new Map(communityLinks.map(link => [link.memberId, link.matchesTogether]));

  return profiles
    .filter(profile => !profile.isDeleted)
    .map(profile => {
      const isFormerPlayer = formerPlayerIds.includes(profile.id);
      const relationTitle = friendIdSet.has(profile.id) ? 'Friends' : 'Community';
      return {
        id: profile.id,
        profile,
        matchesTogether: matchCountById.get(profile.id) ?? 0,
        isFormerPlayer,
        sectionTitle: isFormerPlayer ? 'Last time' : relationTitle,
      };
    });
}

/** Returns the non-empty sections, most matches together first. Ties keep their order. */
export function getCandidateSections(candidates) {
  return SECTION_TITLES.map(title => ({
    key: title,
    data: candidates
      .filter(({ sectionTitle }) => sectionTitle === title)
      .sort((first, second) => second.matchesTogether - first.matchesTogether),
  })).filter(({ data }) => data.length > 0);
}
