import { useMemo } from 'react';
import { useLiveQuery } from '../../../store/useLiveQuery';
import { useUserId } from '../../auth/hooks/useUserId';
import { getBlocksQuery } from '../moderationApi';

/** Returns the ids of the players whom the signed-in player blocks. */
export function useBlockedIds() {
  const { data: blocks } = useLiveQuery(getBlocksQuery(useUserId()));
  return useMemo(() => (blocks ?? []).map(block => block.blockedId), [blocks]);
}
