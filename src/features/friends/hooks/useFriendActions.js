import { useMutation } from '../../../hooks/useMutation';
import { removeFriend, respondToFriendRequest, sendFriendRequest } from '../friendsApi';

function useFriendAction(request, input, successMessage) {
  const { mutate, isPending } = useMutation(request, { successMessage });
  return { run: () => mutate(input), isPending };
}

/** Returns `{ run, isPending }` for each change that the player can make towards `userId`. */
export function useFriendActions(userId) {
  return {
    add: useFriendAction(sendFriendRequest, { userId }, 'Friend request sent'),
    accept: useFriendAction(respondToFriendRequest, { userId, isAccepted: true }, 'Friend added'),
    decline: useFriendAction(
      respondToFriendRequest,
      { userId, isAccepted: false },
      'Request declined',
    ),
    withdraw: useFriendAction(removeFriend, { userId }, 'Request withdrawn'),
  };
}
