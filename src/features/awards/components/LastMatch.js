import { useNavigation } from '@react-navigation/native';
import { SectionHeader } from '../../../components';
import { useRecentMatches } from '../hooks/useRecentMatches';
import { PastMatchCard } from './PastMatchCard';

/** Home's last match. It renders nothing until the player has a past match. */
export function LastMatch() {
  const navigation = useNavigation();
  const { data: matches } = useRecentMatches();
  if (!matches?.length) {
    return null;
  }
  return (
    <>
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
