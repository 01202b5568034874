import { matchesSearchWords, splitSearchWords } from '@five-side/functions/domain';
import { useMemo } from 'react';
import { useProfiles } from '../../profile/hooks/useProfiles';

function createIndexEntry({ id, displayName, isDeleted, isLoading }) {
  const words = isDeleted || isLoading ? [] : splitSearchWords(displayName);
  return { id, words, sortKey: words.join(' ') };
}

function compareEntries(first, second) {
  return Number(first.sortKey > second.sortKey) - Number(first.sortKey < second.sortKey);
}

/** Returns those of `userIds` whose name matches `queryWords`, in alphabetical order. */
export function useNameFilter(userIds, queryWords) {
  const profiles = useProfiles(userIds);
  const index = useMemo(() => profiles.map(createIndexEntry).sort(compareEntries), [profiles]);
  return useMemo(
    () => index.filter(({ words }) => matchesSearchWords(words, queryWords)).map(({ id }) => id),
    [index, queryWords],
  );
}
