import { collection, query, where } from 'firebase/firestore';
import { defineCallable } from '../../services/defineCallable';

export const createAppInvite = defineCallable('createAppInvite');
export const getAppInvite = defineCallable('getAppInvite');
export const acceptAppInvite = defineCallable('acceptAppInvite');

/** The player's own codes that belong to no match. */
export function getAppInvitesQuery(userId) {
  return {
    key: `appInvites/${userId}`,
    createQuery: firestore =>
      query(
        collection(firestore, 'appInvites'),
        where('inviterId', '==', userId),
        where('matchId', '==', null),
      ),
  };
}
