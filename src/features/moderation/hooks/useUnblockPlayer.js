import { useMutation } from '../../../hooks/useMutation';
import { useProfile } from '../../profile/hooks/useProfiles';
import { unblockPlayer } from '../moderationApi';

export function useUnblockPlayer(userId) {
  const { displayName } = useProfile(userId);
  const { mutate, isPending } = useMutation(unblockPlayer, {
    successMessage: `${displayName} is unblocked`,
  });
  return { unblock: () => mutate({ userId }), isPending };
}
