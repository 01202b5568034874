import { collection, doc, orderBy, query, Timestamp, writeBatch } from 'firebase/firestore';
import { getUnreadNotificationsQuery } from '../../services/getUnreadNotificationsQuery';

const PAGE_SIZE = 20;

export function getUnreadQuery(userId) {
  return {
    key: `unreadNotifications/${userId}`,
    createQuery: firestore => getUnreadNotificationsQuery(firestore, userId),
  };
}

export function getNotificationsQuery(userId) {
  return {
    key: `notifications/${userId}`,
    pageSize: PAGE_SIZE,
    createQuery: firestore =>
      query(
        collection(firestore, 'profiles', userId, 'notifications'),
        orderBy('createdAt', 'desc'),
      ),
  };
}

export function markNotificationsRead({ firestore }, userId, notificationIds) {
  const batch = writeBatch(firestore);
  for (const id of notificationIds) {
    batch.update(doc(firestore, 'profiles', userId, 'notifications', id), {
      readAt: Timestamp.now(),
    });
  }
  return batch.commit();
}
