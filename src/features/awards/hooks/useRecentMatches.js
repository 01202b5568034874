import { useLiveQuery } from '../../../store/useLiveQuery';
import { useUserId } from '../../auth/hooks/useUserId';
import { getRecentMatchesQuery } from '../awardsApi';

export function useRecentMatches() {
  return useLiveQuery(getRecentMatchesQuery(useUserId()));
}
