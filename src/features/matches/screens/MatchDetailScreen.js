import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Screen, SegmentedControl, StackHeader } from '../../../components';
import { useNow } from '../../../hooks/useNow';
import { SPACING } from '../../../theme';
import { useUserId } from '../../auth/hooks/useUserId';
import { AwardsCard } from '../../awards/components/AwardsCard';
import { MatchChat } from '../../chat/components/MatchChat';
import { useHasUnreadChat } from '../../chat/hooks/useHasUnreadChat';
import { MatchActionBar } from '../components/MatchActionBar';
import { MatchLoader } from '../components/MatchLoader';
import { MatchMenu } from '../components/MatchMenu';
import { MatchNotice } from '../components/MatchNotice';
import { MatchSummaryCard } from '../components/MatchSummaryCard';
import { MatchVenue } from '../components/MatchVenue';
import { Roster } from '../components/Roster';
import { ScoreCard } from '../components/ScoreCard';
import { TeamsCard } from '../components/TeamsCard';
import { getMatchTitle } from '../matchText';

function MatchTabs({ matchId, tab }) {
  const navigation = useNavigation();
  const hasUnreadChat = useHasUnreadChat(matchId);
  const segments = [
    { value: 'match', title: 'Match' },
    { value: 'chat', title: 'Chat', badgeText: hasUnreadChat && tab !== 'chat' ? 'New' : null },
  ];
  return (
    <SegmentedControl
      segments={segments}
      value={tab}
      onChange={value => navigation.setParams({ tab: value })}
      style={styles.tabs}
    />
  );
}

function MatchDetail({ match, tab }) {
  const now = useNow();
  const isJoined = match.joinedIds.includes(useUserId());
  const header = (
    <>
      <StackHeader
        title={getMatchTitle(match)}
        action={
          isJoined && match.state !== 'cancelled' ? <MatchMenu match={match} now={now} /> : null
        }
      />
      {isJoined ? <MatchTabs matchId={match.id} tab={tab} /> : null}
    </>
  );

  if (isJoined && tab === 'chat') {
    return (
      <Screen header={header} isScrollable={false}>
        <MatchChat match={match} />
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={<MatchActionBar match={match} now={now} />}>
      <MatchNotice match={match} now={now} />
      <MatchSummaryCard match={match} now={now} />
      <AwardsCard match={match} />
      {match.state === 'cancelled' ? null : <ScoreCard match={match} now={now} />}
      {match.state !== 'cancelled' && match.teams ? <TeamsCard match={match} /> : null}
      <Roster match={match} now={now} />
      <MatchVenue match={match} />
    </Screen>
  );
}

export function MatchDetailScreen({ route }) {
  const { matchId, tab = 'match' } = route.params;
  return <MatchLoader matchId={matchId} title="Match" component={MatchDetail} tab={tab} />;
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: SPACING.gutter, marginBottom: SPACING.sm },
});
