import { Screen, StackHeader } from '../../../components';
import { useNow } from '../../../hooks/useNow';
import { useUserId } from '../../auth/hooks/useUserId';
import { AwardsCard } from '../../awards/components/AwardsCard';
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

function MatchDetail({ match }) {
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
    </>
  );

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
  const { matchId } = route.params;
  return <MatchLoader matchId={matchId} title="Match" component={MatchDetail} />;
}
