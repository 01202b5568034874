import { useNavigation } from '@react-navigation/native';
import { SectionHeader } from '../../../components';
import { useRecentMatches } from '../hooks/useRecentMatches';
import { PastMatchCard } from './PastMatchCard';
import { VotePrompt } from './VotePrompt';

/** Home's open votes and last match. It renders nothing until the player has a past match. */
export function RecentMatches() {
  const navigation = useNavigation();
  const { data: matches } = useRecentMatches();
  if (!matches?.length) {
    return null;
  }
  return (
    <>
      {matches.map(match => (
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
