import { collection, query, where } from 'firebase/firestore';
import { defineCallable } from '../../services/defineCallable';

// A manager's deletion cancels their matches one at a time.
export const deleteAccount = defineCallable('deleteAccount', { timeoutMs: 120_000 });

export function getManagedUpcomingMatchesQuery(managerId) {
  return {
    key: `managedUpcomingMatches/${managerId}`,
    createQuery: firestore =>
      query(
        collection(firestore, 'matches'),
        where('managerId', '==', managerId),
        where('state', '==', 'upcoming'),
      ),
  };
}
