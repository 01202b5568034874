import { NOTIFICATION_TYPES } from '@five-side/functions/domain';
import { useState } from 'react';
import { useAutomaticMarkRead } from './useAutomaticMarkRead';
import { useUnreadNotifications } from './useUnreadNotifications';

// A chat's notification is also its unread mark, so it stays unread until the chat is opened.
function isReadByListing(_, { type }) {
  return type !== NOTIFICATION_TYPES.chatMessage;
}

/** Marks notifications as read, and returns the ids of those that were unread since mounting. */
export function useNewNotificationIds() {
  const unreadNotifications = useUnreadNotifications();
  const listedNotifications = useUnreadNotifications(isReadByListing);
  const [listedIds, setListedIds] = useState([]);
  useAutomaticMarkRead(listedNotifications);

  const addedIds = listedNotifications.map(({ id }) => id).filter(id => !listedIds.includes(id));
  if (addedIds.length > 0) {
    setListedIds([...listedIds, ...addedIds]);
  }
  return new Set([...listedIds, ...unreadNotifications.map(({ id }) => id)]);
}
