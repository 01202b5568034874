import { Card, Screen, StackHeader, SwitchRow, Text } from '../../../components';
import { useSetting } from '../../profile/settingsSlice';
import { PermissionCard } from '../components/PermissionCard';

export function NotificationSettingsScreen() {
  const [areRemindersEnabled, setAreRemindersEnabled] = useSetting('areRemindersEnabled');
  const [isChatEnabled, setIsChatEnabled] = useSetting('areChatNotificationsEnabled');
  return (
    <Screen header={<StackHeader title="Notification settings" />}>
      <PermissionCard />
      <Card>
        <SwitchRow
          icon="alarm"
          title="Match reminders"
          subtitle="Before kick-off, and before cancellation closes"
          isOn={areRemindersEnabled}
          onChange={setAreRemindersEnabled}
        />
        <SwitchRow
          icon="chat-outline"
          title="Chat messages"
          subtitle="One notification per match"
          isOn={isChatEnabled}
          onChange={setIsChatEnabled}
        />
      </Card>
      <Text variant="caption" color="textMuted" align="center">
        Reminders arrive even when Five Side is closed. Everything else arrives while it's running,
        and waits under the bell when it isn't.
      </Text>
    </Screen>
  );
}
