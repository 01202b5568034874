import { Button, IconButton } from '../../../components';
import { useIsOffline } from '../../../store/connectivitySlice';
import { useProfile } from '../../profile/hooks/useProfiles';
import { useFriendActions } from '../hooks/useFriendActions';

/** `status` is "none", "incoming" or "outgoing". */
export function FriendshipButtons({ userId, status }) {
  const { displayName } = useProfile(userId);
  const { add, accept, decline, withdraw } = useFriendActions(userId);
  const isOffline = useIsOffline();

  if (status === 'incoming') {
    return (
      <>
        <IconButton
          icon="close"
          label={`Decline the request from ${displayName}`}
          isDisabled={isOffline || accept.isPending}
          isLoading={decline.isPending}
          onPress={decline.run}
        />
        <IconButton
          icon="check"
          label={`Accept the request from ${displayName}`}
          isPrimary
          isDisabled={isOffline || decline.isPending}
          isLoading={accept.isPending}
          onPress={accept.run}
        />
      </>
    );
  }
  const { title, label, action } =
    status === 'outgoing'
      ? { title: 'Withdraw', label: `Withdraw the request to ${displayName}`, action: withdraw }
      : { title: 'Add', label: `Add ${displayName} as a friend`, action: add };
  return (
    <Button
      title={title}
      label={label}
      variant="secondary"
      isCompact
      requiresConnection
      isLoading={add.isPending || withdraw.isPending}
      onPress={action.run}
    />
  );
}
