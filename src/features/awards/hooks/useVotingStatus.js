import { getVotingStatus } from '@five-side/functions/domain';
import { useNow } from '../../../hooks/useNow';
import { useUserId } from '../../auth/hooks/useUserId';

/** `getVotingStatus` for the signed-in player; `unavailable` without a `match`. */
export function useVotingStatus(match) {
  const userId = useUserId();
  const now = useNow();
  return match ? getVotingStatus(match, userId, now) : 'unavailable';
}
