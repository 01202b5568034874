import { LIMITS } from '@five-side/functions/domain';
import { collection, getDocsFromServer, limit, query, where } from 'firebase/firestore';
import { defineCallable } from '../../services/defineCallable';
import { parseSnapshot } from '../../store/parseSnapshot';

export const sendFriendRequest = defineCallable('sendFriendRequest');
export const respondToFriendRequest = defineCallable('respondToFriendRequest');
export const removeFriend = defineCallable('removeFriend');

export function getFriendshipsQuery(userId) {
  return {
    key: `friendships/${userId}`,
    createQuery: firestore =>
      query(collection(firestore, 'friendships'), where('memberIds', 'array-contains', userId)),
  };
}

export function getCommunityLinksQuery(userId) {
  return {
    key: `communityLinks/${userId}`,
    createQuery: firestore =>
      query(collection(firestore, 'communityLinks'), where('ownerId', '==', userId)),
  };
}

/** Returns up to `LIMITS.maxProfilesPerQuery` profiles with a word that starts with `searchToken`. */
export async function fetchProfilesByToken({ firestore }, searchToken) {
  const profiles = query(
    collection(firestore, 'profiles'),
    where('searchTokens', 'array-contains', searchToken),
    limit(LIMITS.maxProfilesPerQuery),
  );
  return (await getDocsFromServer(profiles)).docs.map(parseSnapshot);
}
