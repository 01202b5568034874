import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { useServices } from '../../../services/ServicesContext';

/**
 * Removes an account's notifications and reminders when it signs out. Mount it above the sign-in
 * screen. An unmount alone, as when Android destroys the activity, keeps them.
 */
export function useNotificationCleanup(userId) {
  const { localNotifications } = useServices();
  const store = useStore();
  useEffect(
    () => () => {
      if (userId && store.getState().session.userId !== userId) {
        localNotifications.cancelAll();
      }
    },
    [localNotifications, store, userId],
  );
}
