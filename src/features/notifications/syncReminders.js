import { describeReminder } from './describeReminder';

function createReminderNotification(reminder) {
  const { type, time, match } = reminder;
  return {
    id: `${type}_${match.id}_${time}`,
    time,
    data: { type, matchId: match.id },
    ...describeReminder(reminder),
  };
}

/** Makes the phone's scheduled notifications equal `reminders`, unless `isCurrent()` is false by then. */
export async function syncReminders(localNotifications, reminders, isCurrent) {
  const scheduledIds = await localNotifications.getScheduledIds();
  if (!isCurrent()) {
    return;
  }
  const notifications = reminders.map(createReminderNotification);
  const obsoleteIds = scheduledIds.filter(id => !notifications.some(other => other.id === id));
  const missingNotifications = notifications.filter(({ id }) => !scheduledIds.includes(id));
  // One refusal, as before permission is granted, must not stop the others. The next sync retries.
  await Promise.allSettled([
    ...obsoleteIds.map(id => localNotifications.cancel(id)),
    ...missingNotifications.map(notification => localNotifications.schedule(notification)),
  ]);
}
