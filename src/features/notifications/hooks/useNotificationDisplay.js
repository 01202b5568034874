import { NOTIFICATION_TYPES } from '@five-side/functions/domain';
import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { useServices } from '../../../services/ServicesContext';
import { useUserId } from '../../auth/hooks/useUserId';
import { fetchProfiles } from '../../profile/profileApi';
import { describeNotification } from '../describeNotification';
import { isSeenInChat } from '../isSeenInChat';

function shouldDisplay(state, userId, notification) {
  const isMuted =
    notification.type === NOTIFICATION_TYPES.chatMessage &&
    !state.settings.areChatNotificationsEnabled;
  return state.session.userId === userId && !isMuted && !isSeenInChat(state, notification);
}

async function getActorName(firebase, state, actorId) {
  if (!actorId) {
    return undefined;
  }
  const profile = state.profiles.byId[actorId] ?? (await fetchProfiles(firebase, [actorId]))[0];
  return profile?.displayName;
}

/** Shows each new notification on the phone. */
export function useNotificationDisplay() {
  const { firebase, pushGateway, localNotifications } = useServices();
  const store = useStore();
  const userId = useUserId();

  useEffect(() => {
    async function displayNotification(notification) {
      const { id, type, actorId, matchId } = notification;
      const actorName = await getActorName(firebase, store.getState(), actorId);
      if (shouldDisplay(store.getState(), userId, notification)) {
        const { title, body } = describeNotification(notification, actorName);
        // Notifee rejects null in `data`.
        const data = { id, type, ...(matchId && { matchId }) };
        await localNotifications.display({ id, title, body, data });
      }
    }
    // When it cannot be displayed, as without permission, the bell still lists it.
    return pushGateway.onMessage(userId, notification =>
      displayNotification(notification).catch(() => {}),
    );
  }, [firebase, pushGateway, localNotifications, store, userId]);
}
