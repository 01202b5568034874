import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components';
import { getMatchTitle } from '../../matches/matchText';
import { formatClosingTime } from '../awardTexts';
import { MatchActionCard } from './MatchActionCard';

export function VotePrompt({ match }) {
  const navigation = useNavigation();
  const matchTitle = getMatchTitle(match);
  return (
    <MatchActionCard
      isHighlighted
      title="Who stood out?"
      subtitle={`${matchTitle} · Closes ${formatClosingTime(match)}`}
      action={
        <Button
          title="Vote"
          label={`Vote awards for ${matchTitle}`}
          icon="trophy"
          isCompact
          onPress={() => navigation.navigate('AwardsVote', { matchId: match.id })}
        />
      }
    />
  );
}
