import { shallowEqual, useSelector } from 'react-redux';
import { selectQueryDocuments, useSubscription } from '../../../store/useLiveQuery';
import { useUserId } from '../../auth/hooks/useUserId';
import { isSeenInChat } from '../isSeenInChat';
import { getUnreadQuery } from '../notificationsApi';

function isUnseen(state, notification) {
  return !isSeenInChat(state, notification);
}

/** Returns the notifications with no `readAt` that satisfy `predicate(state, notification)`. */
export function useUnreadNotifications(predicate = isUnseen) {
  const descriptor = getUnreadQuery(useUserId());
  useSubscription(descriptor);
  return useSelector(
    state =>
      (selectQueryDocuments(state, descriptor.key) ?? []).filter(item => predicate(state, item)),
    shallowEqual,
  );
}
