import { usePagedQuery } from '../../../store/usePagedQuery';
import { useUserId } from '../../auth/hooks/useUserId';
import { getPastMatchesQuery } from '../awardsApi';

export function usePastMatches() {
  return usePagedQuery(getPastMatchesQuery(useUserId()));
}
