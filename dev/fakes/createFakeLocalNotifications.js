import { createEventSource } from './createEventSource.js';

/** `displayed` and `scheduled` map ids to notifications; `press(id)` taps a displayed one. */
export function createFakeLocalNotifications({ isPermissionGranted = true } = {}) {
  const presses = createEventSource();
  const displayed = new Map();
  const scheduled = new Map();
  return {
    displayed,
    scheduled,
    press: id => presses.emit(displayed.get(id).data),
    onPress: presses.subscribe,
    requestPermission: async () => isPermissionGranted,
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
