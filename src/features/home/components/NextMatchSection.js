import { useNavigation } from '@react-navigation/native';
import { Button, QueryFallback, Skeleton, Column } from '../../../components';
import { RADII, SIZES } from '../../../theme';
import { useUpcomingMatches } from '../../matches/hooks/useUpcomingMatches';
import { HomeEmptyState } from './HomeEmptyState';
import { NextMatchCard } from './NextMatchCard';
import { NoNextMatchCard } from './NoNextMatchCard';

function HomeSkeleton() {
  return (
    <Column gap="md">
      <Skeleton height={200} />
      <Skeleton height={SIZES.control} radius={RADII.control} />
      <Skeleton height={160} />
    </Column>
  );
}

/** `hasPastMatches` shrinks the empty state, so that the vote prompt and Replay stay in view. */
export function NextMatchSection({ hasPastMatches }) {
  const navigation = useNavigation();
  const query = useUpcomingMatches();
  const { joinedMatches, invitedMatches, cancelledMatches } = query;
  const [nextMatch] = joinedMatches;

  if (!query.data) {
    return <QueryFallback query={query} skeleton={<HomeSkeleton />} />;
  }
  if (!nextMatch && invitedMatches.length + cancelledMatches.length === 0 && !hasPastMatches) {
    return <HomeEmptyState />;
  }
  return (
    <>
      {nextMatch ? <NextMatchCard match={nextMatch} /> : <NoNextMatchCard />}
      <Button title="Book a match" icon="plus" onPress={() => navigation.navigate('Book')} />
    </>
  );
}
