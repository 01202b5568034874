import { createMatchPushes } from '../../../functions/src/core/pushes.js';
import { NOTIFICATION_TYPES } from '../../../functions/src/domain/index.js';
import { createInboxPushGateway } from '../../../functions/src/notifications/createInboxPushGateway.js';
import { createTestUser, seedMatch } from '../factories.js';

async function createAccount() {
  return { account: await createTestUser() };
}

async function seedInbox() {
  const account = await createTestUser();
  const actor = await createTestUser({ displayName: 'Maximiliana Wolfeschlegelstein' });
  const match = await seedMatch({ organiser: account, joined: [actor] });
  for (const type of Object.values(NOTIFICATION_TYPES)) {
    const [{ payload }] = createMatchPushes([account.id], { type, match, actorId: actor.id });
    await createInboxPushGateway().send(account.id, payload);
  }
  return { account };
}

export default [
  {
    name: 'list',
    setUp: seedInbox,
    async steps({ page, navigate, capture, goOffline, scaleText }) {
      await navigate('Notifications');
      await page.getByText('New message from Maximiliana').waitFor();
      await capture('unread');
      await page.getByRole('button', { name: 'Back' }).click();
      await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
      await page.getByText('New message from Maximiliana').waitFor();
      await capture();
      await goOffline();
      await scaleText(2);
      await capture('offline-large-text');
    },
  },
  {
    name: 'empty',
    setUp: createAccount,
    async steps({ page, navigate, capture, failReads, clearFaults }) {
      await failReads('notifications');
      await navigate('Notifications');
      await page.getByText("Couldn't load this").waitFor();
      await capture('error');
      await clearFaults();
      await page.getByRole('button', { name: 'Retry' }).click();
      await page.getByText('Nothing new').waitFor();
      await capture();
    },
  },
  {
    name: 'loading',
    setUp: createAccount,
    async steps({ page, navigate, holdReads }) {
      await holdReads('notifications');
      await navigate('Notifications');
      await page.getByRole('button', { name: 'Notification settings' }).waitFor();
    },
  },
  {
    name: 'settings',
    settings: { notifications: 'refused' },
    async steps({ page, navigate, capture, scaleText }) {
      await navigate('NotificationSettings');
      await page.getByRole('button', { name: 'Turn on notifications' }).waitFor();
      await capture();
      await page.getByRole('button', { name: 'Turn on notifications' }).click();
      await page.getByRole('button', { name: 'Open phone settings' }).waitFor();
      await scaleText(2);
      await capture('refused-large-text');
    },
  },
];
