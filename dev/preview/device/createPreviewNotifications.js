/** Local notifications, listed in the dev panel. */
export function createPreviewNotifications(device) {
  const isGranted = () => device.getState().settings.notifications === 'granted';
  const getIds = (...kinds) =>
    device
      .getState()
      .entries.filter(entry => kinds.includes(entry.kind))
      .map(entry => entry.id);

  return {
    requestPermission: async () => isGranted(),
    hasPermission: async () => isGranted(),
    async openSettings() {
      device.addEntry({ kind: 'opened', body: 'Notification settings' });
    },
    async display(content) {
      if (isGranted()) {
        device.addEntry({ kind: 'notification', ...content });
      }
    },
    async schedule(content) {
      device.addEntry({ kind: 'scheduled', ...content });
    },
    getScheduledIds: async () => getIds('scheduled'),
    async cancel(id) {
      device.removeEntry(id);
    },
    async cancelAll() {
      getIds('notification', 'scheduled').forEach(id => device.removeEntry(id));
    },
    onPress: device.onNotificationPress,
  };
}
