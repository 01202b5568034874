import { useCallback } from 'react';
import { useStore } from 'react-redux';
import { useServices } from '../../../services/ServicesContext';
import { selectIsOffline } from '../../../store/connectivitySlice';
import { useUserId } from '../../auth/hooks/useUserId';
import { markNotificationsRead } from '../notificationsApi';

/** Returns `markRead(notificationIds)`, which also removes them from the phone's notifications. */
export function useMarkRead() {
  const { firebase, localNotifications } = useServices();
  const store = useStore();
  const userId = useUserId();
  return useCallback(
    notificationIds => {
      // A write queued offline would later mark a chat's newer messages as read.
      const isOffline = selectIsOffline(store.getState());
      // After a failure the notification stays unread, which needs no message.
      Promise.allSettled([
        isOffline || markNotificationsRead(firebase, userId, notificationIds),
        ...notificationIds.map(id => localNotifications.cancel(id)),
      ]);
    },
    [firebase, localNotifications, store, userId],
  );
}
