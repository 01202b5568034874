import { collection, limit, orderBy, query, where } from 'firebase/firestore';

const MAX_UNREAD_COUNT = 30;

/** The push gateway and the bell both listen to this query, so Firestore serves them as one. */
export function getUnreadNotificationsQuery(firestore, userId) {
  return query(
    collection(firestore, 'profiles', userId, 'notifications'),
    where('readAt', '==', null),
    orderBy('createdAt', 'desc'),
    limit(MAX_UNREAD_COUNT),
  );
}
