import { getFirestore } from 'firebase-admin/firestore';
import { HOUR_MS } from '../../../functions/src/domain/index.js';
import { createTestUser, seedBookableSlot, seedLoyaltyPoints } from '../../factories/index.js';

async function seedBooking(fields) {
  const account = await createTestUser();
  const { complex, slot } = await seedBookableSlot({
    name: 'Canalside Arena',
    isPartner: true,
    ...fields,
  });
  await seedLoyaltyPoints({ user: account, complex, points: 50 });
  return { account, complex, slot };
}

async function openConfirm({ page, navigate, data }, params) {
  await navigate('BookingConfirm', { slot: data.slot, ...params });
  await page.getByRole('switch').waitFor();
}

function pressConfirm(page) {
  return page.getByRole('button', { name: 'Confirm' }).click();
}

// The complex list of later scenarios must show only the seed.
function unlistComplex({ id }) {
  return getFirestore().doc(`complexes/${id}`).update({ isListed: false });
}

export default [
  {
    name: 'confirm',
    setUp: () => seedBooking(),
    async steps(helpers) {
      const { page, data, capture, holdCallable, goOffline, goOnline, scaleText } = helpers;
      const titleField = page.getByLabel('Match title (optional)');
      await openConfirm(helpers);
      await titleField.fill('Tuesday Night Five');
      await capture();
      await goOffline();
      await capture('offline');
      await goOnline();
      await titleField.fill('Tuesday Night Five, the long-awaited rematch against the night shift');
      await pressConfirm(page);
      await page.getByText('Use 60 characters or fewer.').waitFor();
      await capture('invalid');
      await titleField.fill('');
      await page.getByRole('switch').click();
      await holdCallable('bookSlot');
      await pressConfirm(page);
      await capture('submitting');
      await scaleText(2);
      await capture('large-text');
      await unlistComplex(data.complex);
    },
  },
  {
    name: 'confirm-replay',
    setUp: () => seedBooking({ startsAt: (Math.ceil(Date.now() / HOUR_MS) + 5) * HOUR_MS }),
    async steps(helpers) {
      const { page, data, capture } = helpers;
      const slotReference = getFirestore().doc(`slots/${data.slot.id}`);
      await openConfirm(helpers, {
        replayOfMatchId: 'results',
        formValues: { title: 'Weekly Five', maxPlayers: 12 },
      });
      await capture();
      await helpers.failCallable('bookSlot', { reason: 'price-changed', price: 95 });
      await pressConfirm(page);
      await page.getByText('The price changed from').waitFor();
      await capture('price-changed');
      await slotReference.update({ status: 'booked' });
      await page.getByText('This slot was just taken').waitFor();
      await capture('taken');
      await unlistComplex(data.complex);
    },
  },
];
