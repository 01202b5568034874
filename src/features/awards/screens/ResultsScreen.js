import { QueryFallback, Screen, Skeleton, StackHeader } from '../../../components';
import { useMatch } from '../../matches/hooks/useMatch';
import { MatchResults } from '../components/MatchResults';
import { POSTER_SIZE } from '../components/poster/posterMetrics';
import { VotingStatus } from '../components/VotingStatus';
import { useVotingStatus } from '../hooks/useVotingStatus';

export function ResultsScreen({ route }) {
  const matchQuery = useMatch(route.params.matchId);
  const match = matchQuery.data;
  const status = useVotingStatus(match);

  if (status === 'results') {
    return <MatchResults key={match.id} match={match} />;
  }
  return (
    <Screen header={<StackHeader title="Results" />}>
      {match === undefined ? (
        <QueryFallback query={matchQuery} skeleton={<Skeleton height={POSTER_SIZE.height} />} />
      ) : (
        <VotingStatus match={match} status={status} />
      )}
    </Screen>
  );
}
