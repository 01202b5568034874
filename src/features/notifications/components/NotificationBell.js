import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../../../components';
import { useUnreadNotifications } from '../hooks/useUnreadNotifications';

export function NotificationBell() {
  const navigation = useNavigation();
  const unreadCount = useUnreadNotifications().length;
  return (
    <IconButton
      icon="bell-outline"
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
