import { Button, Card, ListRow } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { useNotificationPermission } from '../hooks/useNotificationPermission';

/** Renders nothing while the phone allows notifications. */
export function PermissionCard() {
  const { localNotifications } = useServices();
  const { isMissing, isRefused, requestPermission } = useNotificationPermission();
  if (!isMissing) {
    return null;
  }
  return (
    <Card>
      <ListRow
        icon="bell-off-outline"
        tone="warning"
        title="Notifications are off"
        subtitle={
          isRefused
            ? "Allow them for Five Side in your phone's settings."
            : "You won't get match reminders. Invitations still show on Home."
        }
      />
      <Button
        title={isRefused ? 'Open phone settings' : 'Turn on notifications'}
        isCompact
        onPress={isRefused ? localNotifications.openSettings : requestPermission}
      />
    </Card>
  );
}
