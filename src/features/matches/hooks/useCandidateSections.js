import { splitSearchWords } from '@five-side/functions/domain';
import { useMemo } from 'react';
import { useNameFilter } from '../../friends/hooks/useNameFilter';
import { getCandidateSections } from '../inviteCandidates';

/** Returns the list sections of the `candidates` whose name matches `searchText`. */
export function useCandidateSections(candidates, searchText) {
  const candidateById = useMemo(
    () => new Map(candidates.map(candidate => [candidate.id, candidate])),
    [candidates],
  );
  const userIds = useMemo(() => [...candidateById.keys()], [candidateById]);
  const queryWords = useMemo(() => splitSearchWords(searchText), [searchText]);
  const matchingIds = useNameFilter(userIds, queryWords);
  return useMemo(
    () => getCandidateSections(matchingIds.map(id => candidateById.get(id))),
    [matchingIds, candidateById],
  );
}
