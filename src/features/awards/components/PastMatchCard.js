import { formatPastDate, getWonAwards } from '@five-side/functions/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useUserId } from '../../auth/hooks/useUserId';
import { getMatchTitle } from '../../matches/matchText';
import { formatWonAwards, getVenueName } from '../awardTexts';
import { MatchActionCard } from './MatchActionCard';
import { ReplayButton } from './ReplayButton';

export const PastMatchCard = memo(function PastMatchCard({ match }) {
  const navigation = useNavigation();
  const wonAwards = getWonAwards(match, useUserId());
  const title = getMatchTitle(match);
  const date = formatPastDate(match.startsAt, match.timezone, Date.now());
  return (
    <MatchActionCard
      title={title}
      label={`Open ${title}, ${date}`}
      subtitle={`${date} · ${formatWonAwards(wonAwards) ?? getVenueName(match)}`}
      onPress={() => navigation.navigate('MatchDetail', { matchId: match.id })}
      action={<ReplayButton match={match} isCompact />}
    />
  );
});
