import { canOrganiserCancel } from '@five-side/functions/domain';
import { ConfirmDialog } from '../../../components';
import { useMutation } from '../../../hooks/useMutation';
import { useNow } from '../../../hooks/useNow';
import { cancelMatch } from '../bookingApi';
import { CancellationClosedSheet } from './CancellationClosedSheet';

function getConsequences({ memberIds, usedFreeGame }) {
  return [
    'The slot goes back on offer.',
    memberIds.length > 1 && "We'll tell everyone who joined or was invited.",
    usedFreeGame && 'The points for the free game are refunded.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** For the organiser: confirms before the cutoff, and afterwards explains what to do instead. */
export function CancelMatchDialog({ match, onClose }) {
  const now = useNow();
  const { mutate, isPending } = useMutation(cancelMatch, {
    successMessage: 'Match cancelled',
    onSuccess: () => onClose(),
  });

  if (match.state === 'cancelled') {
    return null;
  }
  if (!canOrganiserCancel(match, now)) {
    return <CancellationClosedSheet match={match} onClose={onClose} />;
  }
  return (
    <ConfirmDialog
      title="Cancel this match?"
      message={getConsequences(match)}
      confirmTitle="Cancel match"
      cancelTitle="Keep match"
      isPending={isPending}
      requiresConnection
      onConfirm={() => mutate({ matchId: match.id })}
      onClose={onClose}
    />
  );
}
