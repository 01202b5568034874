import { getFirstName } from '@five-side/functions/domain';
import moment from 'moment';
import { Screen, TabHeader } from '../../../components';
import { useNow } from '../../../hooks/useNow';
import { LastMatch } from '../../awards/components/LastMatch';
import { VotePrompts } from '../../awards/components/VotePrompts';
import { FailedMessages } from '../../chat/components/FailedMessages';
import { NotificationBell } from '../../notifications/components/NotificationBell';
import { ManagerConsoleCard } from '../../profile/components/ManagerConsoleCard';
import { useOwnProfile } from '../../profile/hooks/useOwnProfile';
import { NextMatchSection } from '../components/NextMatchSection';
import { OtherMatchesSection } from '../components/OtherMatchesSection';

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
      <FailedMessages />
      <NextMatchSection hasPastMatches={profile.playedMatchCount > 0} />
      <VotePrompts />
      <OtherMatchesSection />
      <LastMatch />
    </Screen>
  );
}
