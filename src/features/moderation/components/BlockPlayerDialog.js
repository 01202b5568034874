import { ConfirmDialog } from '../../../components';
import { useMutation } from '../../../hooks/useMutation';
import { useProfile } from '../../profile/hooks/useProfiles';
import { blockPlayer } from '../moderationApi';

export function BlockPlayerDialog({ userId, onClose }) {
  const { displayName } = useProfile(userId);
  const { mutate, isPending } = useMutation(blockPlayer, {
    successMessage: `${displayName} is blocked`,
    onSuccess: () => onClose(),
  });
  return (
    <ConfirmDialog
      title={`Block ${displayName}?`}
      message="You won't be friends, you won't see their messages, and neither of you can send the other requests or invitations. We won't tell them."
      confirmTitle="Block"
      requiresConnection
      isPending={isPending}
      onConfirm={() => mutate({ userId })}
      onClose={onClose}
    />
  );
}
