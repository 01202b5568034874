import { useNavigation } from '@react-navigation/native';
import { Button, QueryFallback, SectionHeader, Skeleton, Column } from '../../../components';
import { RADII, SIZES } from '../../../theme';
import { InvitationCard } from '../../matches/components/InvitationCard';
import { useUpcomingMatches } from '../../matches/hooks/useUpcomingMatches';
import { HomeEmptyState } from './HomeEmptyState';
import { LaterMatchCard } from './LaterMatchCard';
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
export function UpcomingMatches({ hasPastMatches }) {
  const navigation = useNavigation();
  const query = useUpcomingMatches();
  const { joinedMatches, invitedMatches, cancelledMatches } = query;
  const [nextMatch, ...laterJoinedMatches] = joinedMatches;
  const laterMatches = [...laterJoinedMatches, ...cancelledMatches].sort(
    (first, second) => first.startsAt - second.startsAt,
  );
  const openMatch = match => navigation.navigate('MatchDetail', { matchId: match.id });

  if (!query.data) {
    return <QueryFallback query={query} skeleton={<HomeSkeleton />} />;
  }
  if (!nextMatch && invitedMatches.length + laterMatches.length === 0 && !hasPastMatches) {
    return <HomeEmptyState />;
  }
  return (
    <>
      {nextMatch ? (
        <NextMatchCard match={nextMatch} onPress={() => openMatch(nextMatch)} />
      ) : (
        <NoNextMatchCard />
      )}
      <Button title="Book a match" icon="plus" onPress={() => navigation.navigate('Book')} />
      {invitedMatches.length > 0 ? <SectionHeader title="Invitations" /> : null}
      {invitedMatches.map(match => (
        <InvitationCard key={match.id} match={match} joinedMatches={joinedMatches} />
      ))}
      {laterMatches.length > 0 ? <SectionHeader title="Coming up" /> : null}
      {laterMatches.map(match => (
        <LaterMatchCard key={match.id} match={match} onPress={() => openMatch(match)} />
      ))}
    </>
  );
}
