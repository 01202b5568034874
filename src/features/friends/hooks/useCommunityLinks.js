import { useMemo } from 'react';
import { useLiveQuery } from '../../../store/useLiveQuery';
import { useUserId } from '../../auth/hooks/useUserId';
import { useBlockedIds } from '../../moderation/hooks/useBlockedIds';
import { getCommunityLinksQuery } from '../friendsApi';

function compareLinks(first, second) {
  return second.matchesTogether - first.matchesTogether || second.lastPlayedAt - first.lastPlayedAt;
}

/** Returns the query of the player's links: most matches together first, without blocked players. */
export function useCommunityLinks() {
  const query = useLiveQuery(getCommunityLinksQuery(useUserId()));
  const blockedIds = useBlockedIds();
  const data = useMemo(
    () => query.data?.filter(link => !blockedIds.includes(link.memberId)).sort(compareLinks),
    [query.data, blockedIds],
  );
  return { ...query, data };
}
