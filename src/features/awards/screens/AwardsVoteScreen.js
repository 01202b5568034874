import { useState } from 'react';
import { QueryFallback, Screen, StackHeader } from '../../../components';
import { useUserId } from '../../auth/hooks/useUserId';
import { useMatch } from '../../matches/hooks/useMatch';
import { Ballot, BALLOT_SKELETON } from '../components/Ballot';
import { VotingStatus } from '../components/VotingStatus';
import { useVotingStatus } from '../hooks/useVotingStatus';

function addVoter(match, userId) {
  return { ...match, voterIds: [...new Set([...match.voterIds, userId])] };
}

export function AwardsVoteScreen({ route }) {
  const { matchId } = route.params;
  const userId = useUserId();
  const matchQuery = useMatch(matchId);
  // The trigger adds the voter to the match a moment after the ballot is stored.
  const [submittedMatchId, setSubmittedMatchId] = useState(null);
  const match =
    matchQuery.data && submittedMatchId === matchId
      ? addVoter(matchQuery.data, userId)
      : matchQuery.data;
  const status = useVotingStatus(match);

  if (status === 'open') {
    return <Ballot key={matchId} match={match} onSubmitted={() => setSubmittedMatchId(matchId)} />;
  }
  return (
    <Screen header={<StackHeader title="Vote awards" />}>
      {match === undefined ? (
        <QueryFallback query={matchQuery} skeleton={BALLOT_SKELETON} />
      ) : (
        <VotingStatus match={match} status={status} />
      )}
    </Screen>
  );
}
