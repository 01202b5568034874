import { createTestUser, seedBlock, seedFriendship } from '../factories.js';

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

function seedPlayers(...displayNames) {
  return Promise.all(displayNames.map(displayName => createTestUser({ displayName })));
}

async function openDeletionDialog({ page, navigate }) {
  await navigate('Tabs', { screen: 'Profile' });
  await pressButton(page, 'Delete account');
  await page.getByText('Delete your account?').waitFor();
}

export default [
  {
    name: 'player-actions',
    async setUp() {
      const [account, friend] = await seedPlayers('Lena Fischer', 'Victor Hale');
      await seedFriendship(account, friend);
      return { account };
    },
    async steps({ page, navigate, capture }) {
      await navigate('Tabs', { screen: 'Friends' });
      await pressButton(page, 'Victor Hale');
      await page.getByText('Remove friend').waitFor();
      await capture();
      await pressButton(page, 'Block player');
      await page.getByText('Block Victor Hale?').waitFor();
      await capture('block');
    },
  },
  {
    name: 'report',
    async steps({ page, navigate, capture, goOffline }) {
      const message = { matchId: 'next', messageId: 'advert', body: 'Cheap boots! Message me.' };
      await navigate('Report', { userId: 'noah', message });
      await pressButton(page, 'Send report');
      await page.getByText('Choose a reason.').waitFor();
      await capture('invalid');
      await page.getByRole('radio', { name: 'Spam or a scam' }).click();
      await capture();
      await goOffline();
      await capture('offline');
    },
  },
  {
    name: 'blocked-players',
    async setUp() {
      const [account, ...blockedPlayers] = await seedPlayers(
        'Lena Fischer',
        'Victor Hale',
        'Maximiliana Wolfeschlegelstein',
      );
      await Promise.all(blockedPlayers.map(player => seedBlock(account, player)));
      return { account };
    },
    async steps({ page, navigate, capture, goOffline }) {
      await navigate('BlockedPlayers');
      await page.getByText('Victor Hale').waitFor();
      await capture();
      await goOffline();
      await capture('offline');
    },
  },
  {
    name: 'blocked-players-empty',
    account: 'rookie',
    async steps({ page, navigate }) {
      await navigate('BlockedPlayers');
      await page.getByText('No blocked players').waitFor();
    },
  },
  {
    name: 'delete-account',
    setUp: ({ failCallable }) => failCallable('deleteAccount'),
    async steps(helpers) {
      const { page, capture } = helpers;
      await openDeletionDialog(helpers);
      await capture();
      await pressButton(page, 'Delete for good');
      await page.getByText(/couldn't finish/).waitFor();
      await capture('error');
    },
  },
  {
    name: 'delete-manager-account',
    account: 'manager',
    async steps(helpers) {
      await openDeletionDialog(helpers);
      await helpers.page.getByText(/\d+ upcoming match/).waitFor();
    },
  },
  {
    name: 'blocked-players-error',
    setUp: ({ failReads }) => failReads('blocks'),
    async steps({ page, navigate }) {
      await navigate('BlockedPlayers');
      await page.getByRole('button', { name: 'Retry' }).last().waitFor();
    },
  },
];
