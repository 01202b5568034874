import { NOTIFICATION_TYPES } from '@five-side/functions/domain';
import { useUnreadNotifications } from './useUnreadNotifications';

function isFriendRequest(_, { type }) {
  return type === NOTIFICATION_TYPES.friendRequest;
}

/** Shares the bell's listener, so the Friends tab's mark costs Home no request. */
export function useUnreadFriendRequests() {
  return useUnreadNotifications(isFriendRequest);
}
