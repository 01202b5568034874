import { createEventSource } from './createEventSource.js';

/** `displayed` and `scheduled` map ids to notifications; `press(id)` taps one of them. */
export function createFakeLocalNotifications({ isPermissionGranted = true } = {}) {
  const presses = createEventSource();
  const displayed = new Map();
  const scheduled = new Map();
  const calls = { requestPermission: 0, openSettings: 0 };
  return {
    calls,
    displayed,
    scheduled,
    press: id => presses.emit((displayed.get(id) ?? scheduled.get(id)).data),
    onPress: presses.subscribe,
    hasPermission: async () => isPermissionGranted,
    async requestPermission() {
      calls.requestPermission += 1;
      return isPermissionGranted;
    },
    async openSettings() {
      calls.openSettings += 1;
    },
    getScheduledIds: async () => [...scheduled.keys()],
    async display(notification) {
      if (isPermissionGranted) {
        displayed.set(notification.id, notification);
      }
    },
    async schedule(notification) {
      scheduled.set(notification.id, notification);
    },
    async cancel(id) {
      displayed.delete(id);
      scheduled.delete(id);
    },
    async cancelAll() {
      displayed.clear();
      scheduled.clear();
    },
  };
}
