import { ConfirmDialog } from '../../../components';
import { useMutation } from '../../../hooks/useMutation';
import { useProfile } from '../../profile/hooks/useProfiles';
import { removeFriend } from '../friendsApi';

export function RemoveFriendDialog({ userId, onClose }) {
  const { displayName } = useProfile(userId);
  const { mutate, isPending } = useMutation(removeFriend, {
    successMessage: 'Friend removed',
    onSuccess: () => onClose(),
  });
  return (
    <ConfirmDialog
      title={`Remove ${displayName}?`}
      message="You'll both stay in any match you've joined. We won't tell them."
      confirmTitle="Remove"
      requiresConnection
      isPending={isPending}
      onConfirm={() => mutate({ userId })}
      onClose={onClose}
    />
  );
}
