import { useNavigation } from '@react-navigation/native';
import { Button, Card, EmptyState, Text } from '../../../components';
import { CapacityBar } from '../../matches/components/CapacityBar';
import { formatClosingTime, formatTurnout } from '../awardTexts';

function getUnavailableMessage(match) {
  if (!match) {
    return 'This match is no longer available to you.';
  }
  const messageByState = {
    upcoming: 'Voting opens once the match has been played.',
    cancelled: 'This match was cancelled, so it has no awards.',
  };
  return messageByState[match.state] ?? 'The awards are for players who shared the pitch.';
}

/** What the vote and results screens show when `status` is not the one they are for. */
export function VotingStatus({ match, status }) {
  const navigation = useNavigation();
  const replaceScreen = name => navigation.replace(name, { matchId: match.id });
  const doneButton = <Button title="Done" variant="secondary" onPress={navigation.goBack} />;

  switch (status) {
    case 'open':
      return (
        <EmptyState
          icon="vote"
          title="Voting is still open"
          message={`Have your say before ${formatClosingTime(match)}.`}
        >
          <Button title="Vote awards" onPress={() => replaceScreen('AwardsVote')} />
        </EmptyState>
      );
    case 'submitted':
      return (
        <EmptyState
          icon="check-bold"
          tone="success"
          title="Your votes are in"
          message="Results follow once everyone has voted."
        >
          <Card>
            <Text variant="rowTitle">{formatTurnout(match)}</Text>
            <CapacityBar joinedCount={match.voterIds.length} maxPlayers={match.joinedIds.length} />
            <Text color="textMuted">{`Voting closes ${formatClosingTime(match)}.`}</Text>
          </Card>
          {doneButton}
        </EmptyState>
      );
    case 'counting':
      return (
        <EmptyState
          icon="timer-sand"
          title="Voting has closed"
          message="The results will be here in a few minutes."
        >
          {doneButton}
        </EmptyState>
      );
    case 'results':
      return (
        <EmptyState icon="trophy" title="The results are in" message="See how the vote went.">
          <Button title="See results" onPress={() => replaceScreen('Results')} />
        </EmptyState>
      );
    default:
      return (
        <EmptyState
          icon="trophy-outline"
          tone="neutral"
          title="Nothing to vote on"
          message={getUnavailableMessage(match)}
        >
          {doneButton}
        </EmptyState>
      );
  }
}
