import { createBooleanField, userIdSchema } from '../common/index.js';

export const respondToFriendRequestSchema = userIdSchema.shape({
  isAccepted: createBooleanField().required(),
});

/** Returns "friend", "incoming", "outgoing" or "none", from the side of `userId`. */
export function getFriendshipStatus(friendship, userId) {
  if (!friendship) {
    return 'none';
  }
  if (friendship.status === 'accepted') {
    return 'friend';
  }
  return friendship.requesterId === userId ? 'outgoing' : 'incoming';
}
