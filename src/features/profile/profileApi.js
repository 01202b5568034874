import { LIMITS } from '@five-side/functions/domain';
import { collection, documentId, getDocsFromServer, limit, query, where } from 'firebase/firestore';
import { defineCallable } from '../../services/defineCallable';
import { parseSnapshot } from '../../store/parseSnapshot';

export const saveProfile = defineCallable('saveProfile');

/** `userIds` holds at most `LIMITS.maxProfilesPerQuery` ids. Deleted players are absent from the result. */
export async function fetchProfiles({ firestore }, userIds) {
  const profiles = query(
    collection(firestore, 'profiles'),
    where(documentId(), 'in', userIds),
    limit(LIMITS.maxProfilesPerQuery),
  );
  return (await getDocsFromServer(profiles)).docs.map(parseSnapshot);
}
