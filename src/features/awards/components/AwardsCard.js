import { getWonAwards } from '@five-side/functions/domain';
import { useNavigation } from '@react-navigation/native';
import { Button, Card, ListRow } from '../../../components';
import { useUserId } from '../../auth/hooks/useUserId';
import { formatClosingTime, formatTurnout, formatWonAwards } from '../awardTexts';
import { useVotingStatus } from '../hooks/useVotingStatus';

/** Match detail's entry to the vote or the results. It renders nothing when there is neither. */
export function AwardsCard({ match }) {
  const navigation = useNavigation();
  const userId = useUserId();
  const status = useVotingStatus(match);
  const openScreen = name => navigation.navigate(name, { matchId: match.id });
  const progressText = `${formatTurnout(match)} · Closes ${formatClosingTime(match)}`;

  switch (status) {
    case 'open':
      return (
        <Card isHighlighted>
          <ListRow icon="trophy" tone="solid" title="Who stood out?" subtitle={progressText} />
          <Button title="Vote awards" icon="vote" onPress={() => openScreen('AwardsVote')} />
        </Card>
      );
    case 'submitted':
      return (
        <Card>
          <ListRow
            icon="check-bold"
            tone="success"
            title="Your votes are in"
            subtitle={progressText}
          />
        </Card>
      );
    case 'counting':
      return (
        <Card>
          <ListRow
            icon="timer-sand"
            title="Voting has closed"
            subtitle="The results will be here in a few minutes."
          />
        </Card>
      );
    case 'results':
      return (
        <Card isHighlighted>
          <ListRow
            icon="trophy"
            tone="solid"
            title="The results are in"
            subtitle={formatWonAwards(getWonAwards(match, userId)) ?? 'See how the vote went.'}
          />
          <Button title="Results" icon="podium-gold" onPress={() => openScreen('Results')} />
        </Card>
      );
    default:
      return null;
  }
}
