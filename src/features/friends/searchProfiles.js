import { LIMITS, matchesSearchWords, splitSearchWords } from '@five-side/functions/domain';
import { fetchProfilesByToken } from './friendsApi';

const MAX_QUERY_COUNT = 3;

/**
 * Returns the `profiles` that match all of `queryWords`. Firestore matches one word per query, so
 * each word is tried in turn, longest first, until one has few enough matches to be read in full.
 * `isTruncated` is true when none has.
 */
export async function searchProfiles(firebase, queryWords) {
  const searchTokens = [...new Set(queryWords)]
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_QUERY_COUNT);
  const profilesById = new Map();
  let isTruncated = false;
  for (const searchToken of searchTokens) {
    const candidates = await fetchProfilesByToken(firebase, searchToken);
    candidates
      .filter(({ displayName }) => matchesSearchWords(splitSearchWords(displayName), queryWords))
      .forEach(profile => profilesById.set(profile.id, profile));
    isTruncated = candidates.length === LIMITS.maxProfilesPerQuery;
    if (!isTruncated) {
      break;
    }
  }
  return { profiles: [...profilesById.values()], isTruncated };
}
