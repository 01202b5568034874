import { createTestUser, seedComplex, seedLoyaltyPoints } from '../factories.js';

const EXTREME_BALANCES = [
  {
    points: 125_000,
    name: 'Complexe Sportif Intercommunal de la Vallée de Chevreuse Sud',
    isPartner: true,
    pointsPerMatch: 5000,
    pointsForFreeGame: 50_000,
  },
  { points: 30, name: 'Old Mill Courts', isPartner: false },
  { points: 1, name: 'Riverside Cage', isPartner: true },
];

async function openLoyalty({ page, navigate }, expectedText) {
  await navigate('Tabs', { screen: 'Loyalty' });
  await page.getByText(expectedText).last().waitFor();
}

export default [
  {
    name: 'balances',
    async steps(helpers) {
      await openLoyalty(helpers, 'Free game ready');
      await helpers.capture();
      await helpers.goOffline();
      await helpers.capture('offline');
      await helpers.scaleText(2);
      await helpers.capture('large-text');
    },
  },
  {
    name: 'extreme',
    async setUp() {
      const account = await createTestUser();
      for (const { points, ...complexFields } of EXTREME_BALANCES) {
        await seedLoyaltyPoints({
          user: account,
          complex: await seedComplex({ isListed: true, ...complexFields }),
          points,
        });
      }
      return { account };
    },
    steps: helpers => openLoyalty(helpers, 'Points paused'),
  },
  { name: 'empty', account: 'rookie', steps: helpers => openLoyalty(helpers, 'No points yet') },
  {
    name: 'loading',
    async steps(helpers) {
      await helpers.holdReads('loyaltyBalances');
      await openLoyalty(helpers, 'earn free games');
    },
  },
  {
    name: 'error',
    async steps(helpers) {
      await helpers.failReads('loyaltyBalances');
      await openLoyalty(helpers, "Couldn't load this");
    },
  },
];
