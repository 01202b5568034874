import { HOUR_MS } from '@five-side/functions/domain';
import { collection, orderBy, query, where } from 'firebase/firestore';

/** Includes matches in progress, which stay upcoming for up to an hour after they end. */
export function getUpcomingMatchesQuery(userId) {
  return {
    key: `upcomingMatches/${userId}`,
    createQuery: firestore =>
      query(
        collection(firestore, 'matches'),
        where('memberIds', 'array-contains', userId),
        where('endsAt', '>=', new Date(Date.now() - HOUR_MS)),
        orderBy('endsAt'),
      ),
  };
}
