import { createTestUser, seedCommunityLink, seedFriendship } from '../factories.js';

const LONG_NAME = 'Maximiliana Wolfeschlegelstein';

async function openFriends({ page, navigate }, expectedText) {
  await navigate('Tabs', { screen: 'Friends' });
  await page.getByText(expectedText).last().waitFor();
}

function openCommunity(page) {
  return page.getByRole('tab', { name: 'Community' }).click();
}

export default [
  {
    name: 'list',
    async steps(helpers) {
      const { page, capture, goOffline } = helpers;
      await openFriends(helpers, /matches together/);
      await capture();
      await page.getByRole('button', { name: 'Add friends' }).click();
      await page.getByText('Type the code or paste the link').waitFor();
      await capture('add');
      await page.getByRole('button', { name: 'Close' }).click();
      await openCommunity(page);
      await page.getByText('Friend', { exact: true }).first().waitFor();
      await capture('community');
      await goOffline();
      await capture('offline');
    },
  },
  {
    name: 'search',
    async steps(helpers) {
      const { page, capture } = helpers;
      await openFriends(helpers, 'Your friends');
      await page.getByRole('textbox', { name: 'Search by name' }).fill('n');
      await page.getByText('Other players').waitFor();
      await capture();
      await page.getByRole('textbox', { name: 'Search by name' }).fill('zzz');
      await page.getByText('No players found').waitFor();
      await capture('empty');
    },
  },
  {
    name: 'empty',
    account: 'rookie',
    async steps(helpers) {
      const { page, capture } = helpers;
      await openFriends(helpers, 'No friends yet');
      await capture();
      await openCommunity(page);
      await page.getByText('Nobody here yet').waitFor();
      await capture('community');
    },
  },
  {
    name: 'loading',
    setUp: ({ holdReads }) => holdReads('friendships'),
    steps: helpers => openFriends(helpers, 'Invite to Five Side'),
  },
  {
    name: 'error',
    setUp: ({ failReads }) => failReads('friendships'),
    steps: helpers => openFriends(helpers, "Couldn't load this"),
  },
  {
    name: 'long-names',
    async setUp() {
      const [account, requester, addressee, friend] = await Promise.all(
        Array.from({ length: 4 }, () => createTestUser({ displayName: LONG_NAME })),
      );
      await Promise.all([
        seedFriendship(requester, account, { status: 'pending' }),
        seedFriendship(account, addressee, { status: 'pending' }),
        seedFriendship(account, friend),
        seedCommunityLink(account, friend, { matchesTogether: 120 }),
      ]);
      return { account };
    },
    async steps(helpers) {
      const { page, capture, holdCallable, scaleText } = helpers;
      await openFriends(helpers, '120 matches together');
      await holdCallable('respondToFriendRequest');
      await page.getByRole('button', { name: /^Accept the request/ }).click();
      await capture();
      await scaleText(2);
      await capture('large-text');
    },
  },
];
