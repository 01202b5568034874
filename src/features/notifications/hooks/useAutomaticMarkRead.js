import { useEffect, useState } from 'react';
import { useIsOffline } from '../../../store/connectivitySlice';
import { useMarkRead } from './useMarkRead';

/** Marks each of `notifications` as read, once the phone is online. */
export function useAutomaticMarkRead(notifications) {
  const markRead = useMarkRead();
  const isOffline = useIsOffline();
  // A refused write puts its notification back in the list, which must not repeat the write.
  const [attemptedCreatedAtById] = useState(() => new Map());

  useEffect(() => {
    const newNotifications = notifications.filter(
      ({ id, createdAt }) => attemptedCreatedAtById.get(id) !== createdAt,
    );
    if (!isOffline && newNotifications.length > 0) {
      newNotifications.forEach(({ id, createdAt }) => attemptedCreatedAtById.set(id, createdAt));
      markRead(newNotifications.map(({ id }) => id));
    }
  }, [notifications, isOffline, markRead, attemptedCreatedAtById]);
}
