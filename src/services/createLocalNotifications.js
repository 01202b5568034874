import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import { Linking, Platform } from 'react-native';

const CHANNEL = {
  id: 'matches',
  name: 'Matches, chat and reminders',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

function isAuthorized({ authorizationStatus }) {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

// Android parses a notification's title and body as HTML.
function escapeText(text) {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}

async function createNotification({ id, title, body, data }) {
  await notifee.createChannel(CHANNEL);
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data,
    // Without `pressAction`, a press does not open the app.
    android: {
      channelId: CHANNEL.id,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

/** Returns `onPress`. A press that arrives before the app subscribes is kept for it. */
function createPressSubscription() {
  let pressListener = null;
  let undeliveredData = null;
  // iOS replays the press that launched the app as a foreground event; Android does not.
  let shouldReadLaunchPress = Platform.OS === 'android';

  function emitPress({ data }) {
    if (pressListener) {
      pressListener(data);
    } else {
      undeliveredData = data;
    }
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) {
      emitPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return listener => {
    pressListener = listener;
    if (undeliveredData) {
      listener(undeliveredData);
      undeliveredData = null;
    }
    if (shouldReadLaunchPress) {
      shouldReadLaunchPress = false;
      notifee.getInitialNotification().then(launch => launch && emitPress(launch.notification));
    }
    return () => {
      pressListener = null;
    };
  };
}

/**
 * The Notifee adapter. Call it while the entry point loads: Android delivers background events to
 * a process that mounts no component. Values in `data` must be strings.
 */
export function createLocalNotifications() {
  return {
    requestPermission: () => notifee.requestPermission().then(isAuthorized),
    hasPermission: () => notifee.getNotificationSettings().then(isAuthorized),
    openSettings: () => Linking.openSettings(),
    async display(content) {
      await notifee.displayNotification(await createNotification(content));
    },
    async schedule({ time, ...content }) {
      await notifee.createTriggerNotification(await createNotification(content), {
        type: TriggerType.TIMESTAMP,
        timestamp: time,
        // An inexact alarm fires in Doze and needs no special permission.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
    },
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    cancel: id => notifee.cancelNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    onPress: createPressSubscription(),
  };
}
