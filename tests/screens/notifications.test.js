import { act, waitFor } from '@testing-library/react-native';
import { createTestUser, seedMatch } from '../../dev/factories/index.js';
import { seedChat } from '../../dev/factories/messages.js';
import { createFakeLocalNotifications } from '../../dev/fakes/createFakeLocalNotifications.js';
import { createMatchPushes } from '../../functions/src/core/pushes.js';
import { DAY_MS, HOUR_MS } from '../../functions/src/domain/index.js';
import { createInboxPushGateway } from '../../functions/src/notifications/createInboxPushGateway.js';
import { openChat, seedChatMatch, sendMessage } from '../support/chat.js';
import { readDocument, updateDocument } from '../support/database.js';
import { renderApp } from '../support/renderApp.js';

let sam, ines, match, app, phone;

function sendPush(type, fields) {
  const [{ payload }] = createMatchPushes([sam.id], { type, match, actorId: ines.id, ...fields });
  return createInboxPushGateway().send(sam.id, payload);
}

/** Starts with one unread notification, whose count on the bell shows that the listener is live. */
async function renderHome(phoneOptions) {
  ({ sam, ines, match } = await seedChatMatch({ startsAt: Date.now() + 3 * DAY_MS }));
  await sendPush('playerJoined');
  phone = createFakeLocalNotifications(phoneOptions);
  app = await renderApp(sam, { localNotifications: phone });
  await app.findByLabelText('Notifications, 1 unread');
}

function getDisplayedTitles() {
  return [...phone.displayed.values()].map(({ title }) => title);
}

function getScheduledTimes() {
  return [...phone.scheduled.values()].map(({ time }) => time);
}

function waitForReminders() {
  return waitFor(() => expect(phone.scheduled.size).toBe(2));
}

function readChatNotification() {
  return readDocument(`profiles/${sam.id}/notifications/chat_${match.id}`);
}

describe('with permission', () => {
  beforeEach(() => renderHome());

  it('displays only what is new, and a press opens its subject', async () => {
    const organiser = await createTestUser({ displayName: 'Theo Grant' });
    const invitation = await seedMatch({ organiser, invited: [sam], title: 'Dome Legends' });
    await sendPush('invitation', { match: invitation, actorId: organiser.id });
    await waitFor(() =>
      expect(getDisplayedTitles()).toEqual(['Theo Grant invited you to a match']),
    );

    act(() => phone.press([...phone.displayed.keys()][0]));

    expect(await app.findByRole('heading', { name: 'Dome Legends' })).toBeOnTheScreen();
  });

  it('closes an open sheet when a press opens another screen', async () => {
    await app.press('Profile');
    await app.press('Appearance');
    await app.findByLabelText('Dark');
    await sendPush('matchCancelled');
    await waitFor(() => expect(phone.displayed.size).toBe(1));

    act(() => phone.press([...phone.displayed.keys()][0]));

    await app.findByLabelText('Match options');
    expect(app.queryByLabelText('Dark')).not.toBeOnTheScreen();
  });

  it('marks the Friends tab for a friend request, until that tab is opened', async () => {
    await sendPush('friendRequest');
    await app.findByHintText('New friend request');
    await app.press('Friends');
    await waitFor(() => expect(app.queryByHintText('New friend request')).not.toBeOnTheScreen());
  });

  it('lists notifications under the bell, and clears its count', async () => {
    await app.press('Notifications, 1 unread');
    expect(await app.findByLabelText(/^New, Ines Moreau joined your match/)).toBeOnTheScreen();
    await app.press('Back');
    expect(await app.findByLabelText('Notifications')).toBeOnTheScreen();
  });

  it('shows one notification for several messages, until the chat is opened', async () => {
    await seedChat(match, [{ sender: ines, body: 'First' }]);
    await waitFor(() => expect(getDisplayedTitles()).toEqual(['New message from Ines Moreau']));
    const sentAt = Date.now();
    await seedChat(match, [{ sender: ines, body: 'Second', sentAt }]);
    await waitFor(async () => expect(await readChatNotification()).toMatchObject({ sentAt }));
    await app.navigate('MatchDetail', { matchId: match.id });
    expect(await app.findByText('New')).toBeOnTheScreen();
    expect(phone.displayed.size).toBe(1);

    act(() => phone.press(`chat_${match.id}`));

    expect(await app.findByText('Second')).toBeOnTheScreen();
    expect(app.queryByText('New')).not.toBeOnTheScreen();
    expect(phone.displayed.size).toBe(0);
  });

  it('displays nothing for an open chat, and marks its notification as read', async () => {
    const display = jest.spyOn(phone, 'display');
    await openChat(app, match);
    await app.findByText('No messages yet');
    await seedChat(match, [{ sender: ines, body: 'Hello' }]);
    await waitFor(async () =>
      expect(await readChatNotification()).toMatchObject({ readAt: expect.any(Number) }),
    );
    expect(display).not.toHaveBeenCalled();
  });

  it('mutes chat messages and reminders with their switches', async () => {
    await waitForReminders();
    await app.navigate('NotificationSettings');
    await app.press('Chat messages');
    await app.press('Match reminders');
    await app.press('Back');
    await seedChat(match, [{ sender: ines, body: 'Hello' }]);
    await app.findByLabelText('Notifications, 2 unread');
    expect([...getDisplayedTitles(), ...getScheduledTimes()]).toEqual([]);
  });

  it('schedules reminders, and removes them when the match is cancelled', async () => {
    await waitForReminders();
    expect(getScheduledTimes()).toEqual([
      match.startsAt - 3 * HOUR_MS,
      match.startsAt - 26 * HOUR_MS,
    ]);
    await updateDocument(`matches/${match.id}`, { state: 'cancelled' });
    await waitFor(() => expect(getScheduledTimes()).toEqual([]));
  });

  it('keeps notifications and reminders when the app closes, and none after sign-out', async () => {
    await waitForReminders();
    await sendPush('playerLeft');
    await waitFor(() => expect(phone.displayed.size).toBe(1));
    app = await app.restart();
    expect([phone.displayed.size, phone.scheduled.size]).toEqual([1, 2]);

    await app.press('Profile');
    await app.press('Sign out');

    await app.findByLabelText('Continue with Google');
    await waitFor(() => expect([phone.displayed.size, phone.scheduled.size]).toEqual([0, 0]));
  });

  it('asks for permission once, after the first message and not at launch', async () => {
    await openChat(app, match);
    await app.findByText('No messages yet');
    expect(phone.calls.requestPermission).toBe(0);
    await sendMessage(app, 'First');
    await sendMessage(app, 'Second');
    expect(phone.calls.requestPermission).toBe(1);
  });
});

it("offers the phone's settings when permission is refused", async () => {
  await renderHome({ isPermissionGranted: false });
  await app.navigate('NotificationSettings');
  await app.press('Turn on notifications');
  await app.press('Open phone settings');
  expect(phone.calls.openSettings).toBe(1);
});
