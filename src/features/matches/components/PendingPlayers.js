import { useFormerParticipations } from '../hooks/useFormerParticipations';
import { RosterGroup } from './RosterGroup';

/** The waiting list, the unanswered invitations and the declined ones. */
export function PendingPlayers({ match, onPlayerPress }) {
  const { declinedIds } = useFormerParticipations(match.id);
  const groupProps = { match, onPlayerPress };
  return (
    <>
      <RosterGroup
        {...groupProps}
        title="Waiting list"
        userIds={match.waitlistIds}
        getBadge={index => ({ tone: 'info', text: `No. ${index + 1}` })}
      />
      <RosterGroup
        {...groupProps}
        title="Invited"
        userIds={match.invitedIds}
        getBadge={() => ({ tone: 'warning', text: 'No reply yet' })}
      />
      <RosterGroup
        {...groupProps}
        title="Can't make it"
        userIds={declinedIds}
        getBadge={() => ({ tone: 'neutral', text: 'Declined' })}
      />
    </>
  );
}
