import { isRosterOpen } from '@five-side/functions/domain';
import { Notice } from '../../../components';
import { useUserId } from '../../auth/hooks/useUserId';
import { useUpcomingMatches } from '../hooks/useUpcomingMatches';
import { OverlapNotice } from './OverlapNotice';

/** Says that the match is cancelled, or that the player's invitation has lapsed or overlaps. */
export function MatchNotice({ match, now }) {
  const userId = useUserId();
  const { joinedMatches } = useUpcomingMatches();

  if (match.state === 'cancelled') {
    const summary = match.isNoShow
      ? 'The complex recorded a no-show.'
      : 'This match was cancelled.';
    const message = match.cancellationReason
      ? `${summary} Reason: ${match.cancellationReason}`
      : summary;
    return <Notice tone="danger" icon="calendar-remove-outline" message={message} />;
  }
  if (match.joinedIds.includes(userId) || !match.memberIds.includes(userId)) {
    return null;
  }
  return isRosterOpen(match, now) ? (
    <OverlapNotice match={match} joinedMatches={joinedMatches} />
  ) : (
    <Notice message="This match has started, so it's too late to join." />
  );
}
