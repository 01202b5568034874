import { SectionHeader } from '../../../components';
import { InvitationCard } from '../../matches/components/InvitationCard';
import { useUpcomingMatches } from '../../matches/hooks/useUpcomingMatches';
import { LaterMatchCard } from './LaterMatchCard';

/** The invitations, and the matches after the next one. */
export function OtherMatchesSection() {
  const { joinedMatches, invitedMatches, cancelledMatches } = useUpcomingMatches();
  const laterMatches = [...joinedMatches.slice(1), ...cancelledMatches].sort(
    (first, second) => first.startsAt - second.startsAt,
  );
  return (
    <>
      {invitedMatches.length > 0 ? <SectionHeader title="Invitations" /> : null}
      {invitedMatches.map(match => (
        <InvitationCard key={match.id} match={match} joinedMatches={joinedMatches} />
      ))}
      {laterMatches.length > 0 ? <SectionHeader title="Coming up" /> : null}
      {laterMatches.map(match => (
        <LaterMatchCard key={match.id} match={match} />
      ))}
    </>
  );
}
