import { onSnapshot } from 'firebase/firestore';
import { parseSnapshot } from '../store/parseSnapshot';
import { getUnreadNotificationsQuery } from './getUnreadNotificationsQuery.js';

/** The app's `PushGateway`. With no push vendor, messages arrive through the player's inbox. */
export function createPushGateway({ firebase, localNotifications }) {
  return {
    /** Asks for permission, and resolves to whether it is granted. */
    register: () => localNotifications.requestPermission(),

    /** Calls `listener` with each notification that arrives after the server's first answer. */
    onMessage(userId, listener) {
      let latestCreatedAt = null;
      return onSnapshot(
        getUnreadNotificationsQuery(firebase.firestore, userId),
        { includeMetadataChanges: true },
        snapshot => {
          if (snapshot.metadata.fromCache) {
            return;
          }
          const notifications = snapshot.docs.map(parseSnapshot);
          if (latestCreatedAt !== null) {
            notifications
              .filter(notification => notification.createdAt > latestCreatedAt)
              .reverse()
              .forEach(notification => listener(notification));
          }
          latestCreatedAt = Math.max(latestCreatedAt ?? 0, notifications[0]?.createdAt ?? 0);
        },
        // The bell listens to the same query and reports its failure.
        () => {},
      );
    },
  };
}
