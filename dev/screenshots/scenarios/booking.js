import { getFirestore } from 'firebase-admin/firestore';
import { HOUR_MS } from '../../../functions/src/domain/index.js';
import {
  createTestUser,
  createTestUsers,
  seedBookableSlot,
  seedLoyaltyPoints,
  seedMatch,
} from '../factories.js';

function getWholeHourFromNow(hourCount) {
  return (Math.ceil(Date.now() / HOUR_MS) + hourCount) * HOUR_MS;
}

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

function createCancelScenario({ name, hoursBeforeStart, actionTitle, expectedText }) {
  return {
    name,
    async setUp() {
      const { account, complex } = await seedBooking({ isListed: false });
      const startsAt = getWholeHourFromNow(hoursBeforeStart);
      const invited = await createTestUsers(1);
      return {
        account,
        match: await seedMatch({ organiser: account, invited, complex, startsAt }),
      };
    },
    async steps({ page, data, navigate }) {
      await navigate('MatchDetail', { matchId: data.match.id });
      await page.getByRole('button', { name: 'Match options' }).click();
      await page.getByRole('button', { name: actionTitle }).click();
      await page.getByText(expectedText).waitFor();
    },
  };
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
    setUp: () => seedBooking({ startsAt: getWholeHourFromNow(5) }),
    async steps(helpers) {
      const { page, data, capture } = helpers;
      const slotReference = getFirestore().doc(`slots/${data.slot.id}`);
      await openConfirm(helpers, {
        replayOfMatchId: 'results',
        formValues: { title: 'Weekly Five', maxPlayers: 12 },
      });
      await capture();
      await slotReference.update({ status: 'booked' });
      await page.getByText('This slot was just taken').waitFor();
      await capture('taken');
      await slotReference.update({ status: 'free' });
      await helpers.failCallable('bookSlot', { reason: 'price-changed', price: 95 });
      await pressConfirm(page);
      await page.getByText('The price changed from').waitFor();
      await capture('price-changed');
      await unlistComplex(data.complex);
    },
  },
  {
    name: 'replay-note',
    async steps({ page, navigate }) {
      const note = "Wed 13 Jan, 19:00 isn't free. Pick another slot for your replay.";
      await navigate('ComplexDetail', { complexId: 'domo', replayOfMatchId: 'results', note });
      await page.getByText('Main dome').last().waitFor();
    },
  },
  createCancelScenario({
    name: 'cancel',
    hoursBeforeStart: 30,
    actionTitle: 'Cancel match',
    expectedText: 'Cancel this match?',
  }),
  createCancelScenario({
    name: 'cancel-closed',
    hoursBeforeStart: 20,
    actionTitle: 'Call the complex',
    expectedText: 'Too late to cancel here',
  }),
];
