import { getAutomaticPlayedTime, hasStarted } from '@five-side/functions/domain';
import { useMemo } from 'react';
import { useNow } from '../../../hooks/useNow';
import { useLiveQuery } from '../../../store/useLiveQuery';
import { useUserId } from '../../auth/hooks/useUserId';
import { getUpcomingMatchesQuery } from '../matchesApi';

function groupMatches(matches, userId, now) {
  const sortedMatches = [...matches].sort((first, second) => first.startsAt - second.startsAt);
  const upcomingMatches = sortedMatches.filter(
    match => match.state === 'upcoming' && now < getAutomaticPlayedTime(match),
  );
  return {
    joinedMatches: upcomingMatches.filter(match => match.joinedIds.includes(userId)),
    invitedMatches: upcomingMatches.filter(
      match => !match.joinedIds.includes(userId) && !hasStarted(match, now),
    ),
    cancelledMatches: sortedMatches.filter(
      match => match.state === 'cancelled' && !hasStarted(match, now),
    ),
  };
}

/**
 * Returns the query with `joinedMatches`, `invitedMatches` (invited or waitlisted) and
 * `cancelledMatches`, each in order of start.
 */
export function useUpcomingMatches() {
  const userId = useUserId();
  const now = useNow();
  const query = useLiveQuery(getUpcomingMatchesQuery(userId));
  const groups = useMemo(
    () => groupMatches(query.data ?? [], userId, now),
    [query.data, userId, now],
  );
  return { ...query, ...groups };
}
