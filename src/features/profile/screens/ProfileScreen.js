import { formatCount } from '@five-side/functions/domain';
import moment from 'moment';
import { StyleSheet } from 'react-native';
import { Card, ListRow, Screen, TabHeader } from '../../../components';
import { SPACING } from '../../../theme';
import { LegalLinks } from '../../auth/components/LegalLinks';
import { useBlockedIds } from '../../moderation/hooks/useBlockedIds';
import { AppearanceRow } from '../components/AppearanceRow';
import { DeleteAccountButton } from '../components/DeleteAccountButton';
import { ManagerConsoleCard } from '../components/ManagerConsoleCard';
import { ProfileCard } from '../components/ProfileCard';
import { SignOutButton } from '../components/SignOutButton';
import { useOwnProfile } from '../hooks/useOwnProfile';

export function ProfileScreen({ navigation }) {
  const { data: profile } = useOwnProfile();
  const blockedCount = useBlockedIds().length;
  return (
    <Screen
      header={
        <TabHeader
          title="Profile"
          subtitle={`Playing since ${moment(profile.createdAt).format('MMMM YYYY')}`}
        />
      }
    >
      <ProfileCard profile={profile} onEditPress={() => navigation.navigate('EditProfile')} />
      <ManagerConsoleCard />
      <Card style={styles.menu}>
        <ListRow
          icon="history"
          title="Past matches"
          subtitle="Results and Replay"
          hasChevron
          onPress={() => navigation.navigate('PastMatches')}
        />
        <AppearanceRow />
        <ListRow
          icon="bell-outline"
          title="Notifications"
          subtitle="Chat and reminders"
          hasChevron
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <ListRow
          icon="account-cancel-outline"
          title="Blocked players"
          subtitle={blockedCount > 0 ? formatCount(blockedCount, 'player') : 'None'}
          hasChevron
          onPress={() => navigation.navigate('BlockedPlayers')}
        />
      </Card>
      <SignOutButton />
      <DeleteAccountButton />
      <LegalLinks />
    </Screen>
  );
}

const styles = StyleSheet.create({ menu: { gap: 0, paddingVertical: SPACING.sm } });
