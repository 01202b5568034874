import { useNavigation } from '@react-navigation/native';
import { useUserId } from '../../auth/hooks/useUserId';
import { useFriendActions } from '../../friends/hooks/useFriendActions';
import { useFriendships } from '../../friends/hooks/useFriendships';
import { useProfile } from '../../profile/hooks/useProfiles';
import { useBlockedIds } from './useBlockedIds';
import { useUnblockPlayer } from './useUnblockPlayer';

function useFriendshipAction(userId, onRemove) {
  const { data: friendships, getStatus } = useFriendships();
  const { add, accept, withdraw } = useFriendActions(userId);
  const actionByStatus = {
    none: { title: 'Add friend', icon: 'account-plus', onPress: add.run },
    incoming: { title: 'Accept friend request', icon: 'account-check', onPress: accept.run },
    outgoing: { title: 'Withdraw friend request', icon: 'account-clock', onPress: withdraw.run },
    friend: {
      title: 'Remove friend',
      icon: 'account-minus',
      keepsSheetOpen: true,
      onPress: onRemove,
    },
  };
  // The row is there while friendships load, so that the rows under it do not move.
  return { ...actionByStatus[getStatus(userId)], key: 'friendship', isDisabled: !friendships };
}

/** Returns the `ActionSheet` actions that the signed-in player has towards `userId`. */
export function usePlayerActions({ userId, message, onRemoveFriend, onBlock }) {
  const navigation = useNavigation();
  const ownId = useUserId();
  const { isDeleted } = useProfile(userId);
  const isBlocked = useBlockedIds().includes(userId);
  const friendshipAction = useFriendshipAction(userId, onRemoveFriend);
  const { unblock } = useUnblockPlayer(userId);

  const reportedMessage = message && {
    matchId: message.matchId,
    messageId: message.clientId,
    body: message.body,
  };
  const reportAction = {
    title: message ? 'Report message' : 'Report player',
    icon: 'flag-outline',
    isDestructive: true,
    onPress: () => navigation.navigate('Report', { userId, message: reportedMessage }),
  };
  const blockAction = {
    title: 'Block player',
    icon: 'account-cancel-outline',
    isDestructive: true,
    keepsSheetOpen: true,
    onPress: onBlock,
  };
  const unblockAction = { title: 'Unblock player', icon: 'lock-open-outline', onPress: unblock };

  if (userId === ownId || (isDeleted && !message)) {
    return [];
  }
  const relationshipActions = isBlocked ? [unblockAction] : [friendshipAction, blockAction];
  return [...(isDeleted ? [] : relationshipActions), reportAction].map(action => ({
    ...action,
    requiresConnection: true,
  }));
}
