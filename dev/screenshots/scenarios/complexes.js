import { getFirestore } from 'firebase-admin/firestore';
import { getLocalTime, seedComplex, seedPitch, seedSlot } from '../factories.js';

async function seedExtremeComplex() {
  const complex = await seedComplex({
    name: 'Complexe Sportif Intercommunal Léo-Lagrange de Saint-Germain',
    address:
      "1248 Boulevard du Maréchal de Lattre de Tassigny, Zone d'activités des Trois Fontaines",
    city: 'Saint-Germain-lès-Corbeil',
    currency: 'CHF',
    isListed: true,
    isPartner: true,
    pointsPerMatch: 250,
  });
  for (let number = 1; number <= 12; number += 1) {
    const name = `Covered pitch ${number}, next to the north changing rooms`;
    const pitch = await seedPitch({ complex, name, pricePerSlot: 1262.5 });
    const slotFields = [{}, { price: 1499.5 }, { status: 'blocked', closureId: 'c1' }, {}, {}];
    await Promise.all(
      slotFields.map((fields, index) =>
        seedSlot({ complex, pitch, startsAt: getLocalTime(1, 17 + index), ...fields }),
      ),
    );
  }
  return { complex };
}

function waitForSlots(page) {
  return page
    .getByRole('button', { name: /, free/ })
    .first()
    .waitFor();
}

function createFaultScenarios({ name, collectionId, route }) {
  return [
    {
      name: `${name}-loading`,
      setUp: ({ holdReads }) => holdReads(collectionId),
      async steps({ page, navigate, capture, goOffline }) {
        await navigate(...route);
        await page.getByRole('progressbar', { name: 'Loading' }).last().waitFor();
        await capture();
        await goOffline();
        await page.getByText('Not available offline').last().waitFor();
        await capture('offline');
      },
    },
    {
      name: `${name}-error`,
      setUp: ({ failReads }) => failReads(collectionId),
      async steps({ page, navigate }) {
        await navigate(...route);
        await page.getByRole('button', { name: 'Retry' }).waitFor();
      },
    },
  ];
}

export default [
  {
    name: 'list',
    async steps({ page, navigate, capture, scaleText }) {
      await navigate('Tabs', { screen: 'Book' });
      await page.getByRole('button', { name: /^Costa Cinco/ }).waitFor();
      await capture();
      await page.getByLabel('Search by name or city').fill('Tokyo');
      await capture('no-result');
      await page.getByLabel('Clear search').click();
      await page.getByLabel('Sort by distance').click();
      await page.getByText('Nearest first').waitFor();
      await capture('nearest');
      await scaleText(2);
      await capture('large-text');
    },
  },
  {
    name: 'detail',
    async steps({ page, navigate, capture, goOffline, scaleText }) {
      await navigate('ComplexDetail', { complexId: 'arena', distanceKm: 0.8 });
      await waitForSlots(page);
      await capture();
      await page.mouse.move(160, 450);
      await page.mouse.wheel(0, 420);
      await page.getByText('Arena del Norte').last().waitFor();
      await capture('scrolled');
      await goOffline();
      await capture('offline');
      await scaleText(2);
      await capture('large-text');
    },
  },
  {
    name: 'detail-extreme',
    setUp: seedExtremeComplex,
    async steps({ page, data, navigate, capture }) {
      await navigate('ComplexDetail', { complexId: data.complex.id });
      await page.getByRole('tablist').getByRole('tab').nth(3).click();
      await page.getByText('No slots on this day').waitFor();
      await capture('empty');
      await page.getByRole('tablist').getByRole('tab').nth(1).click();
      await waitForSlots(page);
      await capture();
      await getFirestore().doc(`complexes/${data.complex.id}`).update({ isListed: false });
      await page.getByText('Not taking bookings').waitFor();
      await capture('unlisted');
    },
  },
  ...createFaultScenarios({
    name: 'list',
    collectionId: 'complexes',
    route: ['Tabs', { screen: 'Book' }],
  }),
  ...createFaultScenarios({
    name: 'detail',
    collectionId: 'slots',
    route: ['ComplexDetail', { complexId: 'zenith' }],
  }),
];
