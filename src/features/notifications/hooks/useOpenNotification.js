import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { getNotificationRoute } from '../getNotificationRoute';
import { useMarkRead } from './useMarkRead';

/** Returns `openNotification({ id, type, matchId })`. A reminder has no `id` to mark as read. */
export function useOpenNotification() {
  const navigation = useNavigation();
  const markRead = useMarkRead();
  return useCallback(
    notification => {
      const { name, params } = getNotificationRoute(notification);
      navigation.navigate(name, params, { pop: name === 'Tabs' });
      if (notification.id && !notification.readAt) {
        markRead([notification.id]);
      }
    },
    [navigation, markRead],
  );
}
