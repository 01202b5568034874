import { seedAppInvite } from '../../factories/appInvites.js';
import { createTestUser, createTestUsers, seedMatch } from '../factories.js';

async function seedMatchInvite({ displayName, joinedCount, ...matchFields }) {
  const [inviter, joined] = await Promise.all([
    createTestUser({ displayName }),
    createTestUsers(joinedCount - 1),
  ]);
  const match = await seedMatch({ organiser: inviter, joined, ...matchFields });
  return { code: await seedAppInvite({ inviter, match }) };
}

async function openInvite({ page, data, navigate, openLink }) {
  await navigate('Tabs');
  await openLink(`fiveside://invite/${data.code}`);
  await page.getByRole('button', { name: 'Not now' }).waitFor();
}

export default [
  {
    name: 'code',
    async steps({ page, navigate, capture, goOffline }) {
      await navigate('InviteCode');
      const field = page.getByRole('textbox', { name: 'Invite code' });
      await field.waitFor();
      await capture();
      await field.fill('K7RM');
      await page.getByRole('button', { name: 'Continue' }).click();
      await page.getByText(/Enter the 8 letters/).waitFor();
      await capture('invalid');
      await goOffline();
      await capture('offline');
    },
  },
  {
    name: 'loading',
    setUp: ({ holdCallable }) => holdCallable('getAppInvite'),
    async steps({ page, navigate }) {
      await navigate('InviteCode', { code: 'K7RM4TQX' });
      await page.getByText('Your invite').waitFor();
    },
  },
  {
    name: 'friend',
    async setUp() {
      const inviter = await createTestUser({ displayName: 'Lena Fischer' });
      return { code: await seedAppInvite({ inviter }) };
    },
    steps: openInvite,
  },
  {
    name: 'match',
    setUp: () =>
      seedMatchInvite({ displayName: 'Lena Fischer', joinedCount: 7, title: 'Tuesday Night Five' }),
    async steps(helpers) {
      const { page, capture, holdCallable } = helpers;
      await openInvite(helpers);
      await capture();
      await holdCallable('acceptAppInvite');
      await page.getByRole('button', { name: 'Join match' }).click();
      await capture('submitting');
    },
  },
  {
    name: 'full-match',
    setUp: () =>
      seedMatchInvite({ displayName: 'Maximiliana Wolfeschlegelstein', joinedCount: 10 }),
    async steps(helpers) {
      await openInvite(helpers);
      await helpers.capture();
      await helpers.scaleText(2);
      await helpers.capture('large-text');
    },
  },
  {
    name: 'error',
    setUp: ({ failCallable }) => failCallable('getAppInvite'),
    steps: ({ navigate }) => navigate('InviteCode', { code: 'K7RM4TQX' }),
  },
];
