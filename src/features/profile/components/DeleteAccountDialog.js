import { formatCount, isCancelledByManagerDeletion } from '@five-side/functions/domain';
import { ConfirmDialog, Notice } from '../../../components';
import { useNow } from '../../../hooks/useNow';
import { useIsOffline } from '../../../store/connectivitySlice';
import { useLiveQuery } from '../../../store/useLiveQuery';
import { useUserId } from '../../auth/hooks/useUserId';
import { getManagedUpcomingMatchesQuery } from '../accountDeletionApi';
import { useOwnProfile } from '../hooks/useOwnProfile';

/** `matchCount` is undefined while the matches are not loaded. */
function getManagerWarning(matchCount) {
  const matches =
    matchCount === undefined
      ? 'their upcoming matches'
      : formatCount(matchCount, 'upcoming match', 'upcoming matches');
  return `Your complexes will be unlisted, and ${matches} will be cancelled.`;
}

export function DeleteAccountDialog({ isPending, errorMessage, onConfirm, onClose }) {
  const now = useNow();
  const isOffline = useIsOffline();
  const isManager = useOwnProfile().data?.role === 'manager';
  // A former manager may still own complexes, so the query does not depend on the role.
  const { data: matches, isLoading } = useLiveQuery(getManagedUpcomingMatchesQuery(useUserId()));
  const matchCount = matches?.filter(match => isCancelledByManagerDeletion(match, now)).length;

  return (
    <ConfirmDialog
      title="Delete your account?"
      message="Your profile, friends and loyalty points go for good. You leave your upcoming matches, and those you organise pass to another player or are cancelled. Past messages will show “Deleted player”."
      confirmTitle="Delete for good"
      cancelTitle={isPending || errorMessage ? 'Close' : 'Keep my account'}
      requiresConnection
      isPending={isPending || (isLoading && !isOffline)}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      {isManager || matchCount > 0 ? (
        <Notice tone="warning" icon="alert-outline" message={getManagerWarning(matchCount)} />
      ) : null}
      {errorMessage && !isPending ? (
        <Notice tone="danger" icon="alert-circle-outline" message={errorMessage} />
      ) : null}
    </ConfirmDialog>
  );
}
