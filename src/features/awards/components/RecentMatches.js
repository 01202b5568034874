import { getVotingStatus } from '@five-side/functions/domain';
import { useNavigation } from '@react-navigation/native';
import { SectionHeader } from '../../../components';
import { useNow } from '../../../hooks/useNow';
import { useUserId } from '../../auth/hooks/useUserId';
import { useRecentMatches } from '../hooks/useRecentMatches';
import { PastMatchCard } from './PastMatchCard';
import { VotePrompt } from './VotePrompt';

/** Home's open votes and last match. It renders nothing until the player has a past match. */
export function RecentMatches() {
  const navigation = useNavigation();
  const userId = useUserId();
  const now = useNow();
  const { data: matches } = useRecentMatches();
  if (!matches?.length) {
    return null;
  }
  const votableMatches = matches.filter(match => getVotingStatus(match, userId, now) === 'open');
  return (
    <>
      {votableMatches.length > 0 ? <SectionHeader title="Awards" /> : null}
      {votableMatches.map(match => (
        <VotePrompt key={match.id} match={match} />
      ))}
      <SectionHeader
        title="Last match"
        actionTitle="See all"
        actionLabel="See all past matches"
        onActionPress={() => navigation.navigate('PastMatches')}
      />
      <PastMatchCard match={matches[0]} />
    </>
  );
}
