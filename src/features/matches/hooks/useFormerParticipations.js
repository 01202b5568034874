import { useMemo } from 'react';
import { useLiveQuery } from '../../../store/useLiveQuery';
import { getFormerParticipationsQuery } from '../matchesApi';

/** Returns the ids of the players who declined the match, and of those removed from it. */
export function useFormerParticipations(matchId) {
  const { data: participations } = useLiveQuery(getFormerParticipationsQuery(matchId));
  return useMemo(() => {
    const getUserIds = status =>
      (participations ?? []).filter(entry => entry.status === status).map(({ userId }) => userId);
    return { declinedIds: getUserIds('declined'), removedIds: getUserIds('removed') };
  }, [participations]);
}
