import { getChatNotificationId } from '@five-side/functions/domain';
import { useUnreadNotifications } from '../../notifications/hooks/useUnreadNotifications';

export function useHasUnreadChat(matchId) {
  return useUnreadNotifications().some(({ id }) => id === getChatNotificationId(matchId));
}
