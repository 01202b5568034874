import { getFirstName } from '@five-side/functions/domain';
import moment from 'moment';
import { Screen, TabHeader } from '../../../components';
import { useNow } from '../../../hooks/useNow';
import { RecentMatches } from '../../awards/components/RecentMatches';
import { NotificationBell } from '../../notifications/components/NotificationBell';
import { ManagerConsoleCard } from '../../profile/components/ManagerConsoleCard';
import { useOwnProfile } from '../../profile/hooks/useOwnProfile';
import { UpcomingMatches } from '../components/UpcomingMatches';

export function HomeScreen() {
  const { data: profile } = useOwnProfile();
  const now = useNow();
  return (
    <Screen
      header={
        <TabHeader
          title={`Hi, ${getFirstName(profile.displayName)}`}
          subtitle={moment(now).format('dddd D MMMM')}
          action={<NotificationBell />}
        />
      }
    >
      <ManagerConsoleCard />
      <UpcomingMatches hasPastMatches={profile.playedMatchCount > 0} />
      <RecentMatches />
    </Screen>
  );
}
