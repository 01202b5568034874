import { NotificationSettingsScreen } from './screens/NotificationSettingsScreen';
import { NotificationsScreen } from './screens/NotificationsScreen';

export const notificationRoutes = {
  Notifications: NotificationsScreen,
  NotificationSettings: NotificationSettingsScreen,
};
