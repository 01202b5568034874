import { useEffect } from 'react';
import { useServices } from '../../../services/ServicesContext';
import { isSeenInChat } from '../isSeenInChat';
import { useAutomaticMarkRead } from './useAutomaticMarkRead';
import { useNotificationDisplay } from './useNotificationDisplay';
import { useOpenNotification } from './useOpenNotification';
import { useReminders } from './useReminders';
import { useUnreadNotifications } from './useUnreadNotifications';

/** Mount once while signed in, inside the navigation container. */
export function useNotificationEffects() {
  const { localNotifications } = useServices();
  const openNotification = useOpenNotification();
  useNotificationDisplay();
  useReminders();
  useAutomaticMarkRead(useUnreadNotifications(isSeenInChat));
  useEffect(
    () => localNotifications.onPress(openNotification),
    [localNotifications, openNotification],
  );
}
