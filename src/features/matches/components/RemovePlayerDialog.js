import { ConfirmDialog } from '../../../components';
import { useMutation } from '../../../hooks/useMutation';
import { useProfile } from '../../profile/hooks/useProfiles';
import { removePlayer } from '../matchesApi';

export function RemovePlayerDialog({ matchId, userId, onClose }) {
  const { displayName } = useProfile(userId);
  const { mutate, isPending } = useMutation(removePlayer, {
    successMessage: `${displayName} was removed`,
    onSuccess: onClose,
  });
  return (
    <ConfirmDialog
      title={`Remove ${displayName}?`}
      message="They'll be told, and can only come back if you invite them again."
      confirmTitle="Remove"
      requiresConnection
      isPending={isPending}
      onConfirm={() => mutate({ matchId, userId })}
      onClose={onClose}
    />
  );
}
