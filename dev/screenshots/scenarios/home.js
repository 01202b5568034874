import {
  createTestUser,
  createTestUsers,
  getLocalTime,
  seedComplex,
  seedMatch,
} from '../factories.js';

export default [
  {
    name: 'home',
    async steps({ page, capture, goOffline, goOnline, scaleText }) {
      await page.getByText('Last match').waitFor();
      await page.getByText('Inés Moreau').first().waitFor();
      await capture();
      await goOffline();
      await capture('offline');
      await goOnline();
      await page.getByText('Last match').scrollIntoViewIfNeeded();
      await capture('scrolled');
      await scaleText(2);
      await page.getByText('joined').first().scrollIntoViewIfNeeded();
      await capture('large-text');
    },
  },
  {
    name: 'empty',
    account: 'rookie',
    steps: ({ page }) => page.getByText('No matches yet').waitFor(),
  },
  {
    name: 'loading',
    setUp: ({ holdReads }) => holdReads('matches'),
    steps: ({ page }) => page.getByText('Hi, Sam').waitFor(),
  },
  {
    name: 'error',
    setUp: ({ failReads }) => failReads('matches'),
    steps: ({ page }) => page.getByText("Couldn't load this").waitFor(),
  },
  {
    name: 'extreme',
    async setUp() {
      const organiser = await createTestUser({
        displayName: 'Maximiliano-Bartolomé de Souza',
        role: 'manager',
      });
      const complex = await seedComplex({
        name: 'Complexe Sportif Intercommunal du Val-de-Marne Jean Bouin',
      });
      const title = 'The Very Long Tuesday Night League of Retired Goalkeepers';
      const joined = await createTestUsers(13);
      await seedMatch({ organiser, complex, title, joined, maxPlayers: 14 });
      await seedMatch({ organiser, complex, title, startsAt: getLocalTime(4, 20) });
      await seedMatch({ organiser, complex, state: 'cancelled', startsAt: getLocalTime(5, 20) });
      return { account: organiser };
    },
    async steps({ page, capture }) {
      await page.getByText('14 joined').waitFor();
      await capture();
      await page.getByText('Cancelled').scrollIntoViewIfNeeded();
      await capture('scrolled');
    },
  },
];
