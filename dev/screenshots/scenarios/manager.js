import { getFirestore } from 'firebase-admin/firestore';
import { formatCalendarDate, getCalendarDate } from '../../../functions/src/domain/index.js';
import {
  createTestUser,
  getLocalTime,
  seedComplex,
  seedMatch,
  seedPitch,
  seedSlot,
} from '../factories.js';

const TIMEZONE = 'Europe/Paris';
const LARGE_TEXT_TARGETS = {
  Day: 'Unblock',
  Pitches: 'per slot',
  Hours: 'Monday',
  Complex: 'Latitude',
};

function getDate(dayOffset) {
  return getCalendarDate(getLocalTime(dayOffset, 12), TIMEZONE);
}

function tap(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).last().click();
}

function selectDay(page, dayOffset) {
  return tap(page, formatCalendarDate(getDate(dayOffset), 'dddd D MMMM'), 'tab');
}

function waitForText(page, text) {
  return page.getByText(text).last().waitFor();
}

async function seedPhoneBooking(fields, note) {
  const { id, startsAt, endsAt, ...slot } = await seedSlot({ ...fields, status: 'blocked' });
  await getFirestore()
    .doc(`slotNotes/${id}`)
    .set({
      managerId: fields.complex.managerId,
      complexId: slot.complexId,
      pitchId: slot.pitchId,
      businessDate: slot.businessDate,
      startsAt: new Date(startsAt),
      endsAt: new Date(endsAt),
      note,
      isPhoneBooking: true,
    });
}

/** Yesterday and tomorrow together hold each kind of day entry. */
async function seedConsole({
  name = 'Canalside Arena',
  pitchName = 'Rooftop',
  organiserName = 'Theo Grant',
  price = 70,
}) {
  const account = await createTestUser({ role: 'manager' });
  const organiser = await createTestUser({ displayName: organiserName });
  const complex = await seedComplex({ managerId: account.id, name, isListed: false });
  const pitch = await seedPitch({ complex, pricePerSlot: price });
  const at = (dayOffset, hour) => ({ complex, pitch, startsAt: getLocalTime(dayOffset, hour) });
  await Promise.all([
    seedPitch({ complex, name: pitchName, active: false }),
    seedMatch({ organiser, ...at(-1, 17), state: 'played', title: 'Work Derby' }),
    seedMatch({ organiser, ...at(-1, 18), usedFreeGame: true }),
    seedMatch({ organiser, ...at(-1, 19), state: 'cancelled', isNoShow: true }),
    seedSlot({ ...at(1, 17), status: 'blocked' }),
    seedPhoneBooking(at(1, 18), `${organiserName}, 06 12 34 56 78`),
    seedSlot(at(1, 19)),
    seedMatch({ organiser, ...at(1, 20) }),
    seedSlot({ ...at(1, 21), status: 'blocked', closureId: 'works' }),
  ]);
  return { account };
}

const setUp = () => seedConsole({});

export default [
  {
    name: 'day',
    account: 'manager',
    async steps({ page, navigate, capture, goOffline }) {
      await navigate('ManagerConsole');
      await waitForText(page, 'Phone booking');
      await capture();
      await tap(page, 'Free slots', 'tab');
      await capture('free-slots');
      await tap(page, 'Bookings', 'tab');
      await tap(page, 'Go to a date');
      await capture('calendar');
      await tap(page, 'Back to today');
      await tap(page, /switch complex$/);
      await capture('switcher');
      await tap(page, 'Close');
      await goOffline();
      await capture('offline');
    },
  },
  {
    name: 'day-actions',
    setUp,
    async steps({ page, navigate, capture, holdCallable }) {
      await navigate('ManagerConsole');
      await waitForText(page, 'No slots on this day');
      await capture('empty');
      await selectDay(page, -1);
      await waitForText(page, 'Theo Grant');
      await capture('past');
      await tap(page, /^18:00, Theo/);
      await capture('booking');
      await tap(page, 'Record a no-show');
      await capture('no-show');
      await tap(page, 'Keep booking');
      await selectDay(page, 1);
      await waitForText(page, 'Phone booking');
      await capture('slots');
      await tap(page, 'Free slots', 'tab');
      await tap(page, 'Select slots');
      await tap(page, 'Select all');
      await capture('selection');
      await tap(page, 'Block 1 slot');
      await holdCallable('blockSlots');
      await tap(page, 'Block');
      await capture('blocking');
    },
  },
  {
    name: 'day-loading',
    account: 'manager',
    async steps({ page, navigate, holdReads }) {
      await holdReads('slotNotes');
      await navigate('ManagerConsole');
      await waitForText(page, 'To collect');
    },
  },
  {
    name: 'day-error',
    account: 'manager',
    async steps({ page, navigate, failReads }) {
      await failReads('slotNotes');
      await navigate('ManagerConsole');
      await waitForText(page, 'Retry');
    },
  },
  {
    name: 'extreme',
    setUp: () =>
      seedConsole({
        name: 'Complexe Sportif Intercommunal Jean-Baptiste Poquelin',
        pitchName: 'Covered pitch by the changing rooms',
        organiserName: 'Maximiliana Featherstonehaughs',
        price: 1_250_000.5,
      }),
    async steps({ page, navigate, capture, scaleText }) {
      await navigate('ManagerConsole');
      await selectDay(page, 1);
      await waitForText(page, 'Phone booking');
      await capture('day');
      for (const [tabName, text] of Object.entries(LARGE_TEXT_TARGETS)) {
        await tap(page, tabName, 'tab');
        await scaleText(2);
        await page.getByText(text).last().scrollIntoViewIfNeeded();
        await capture(`${tabName.toLowerCase()}-large-text`);
      }
    },
  },
  {
    name: 'setup',
    account: 'newManager',
    async steps({ page, navigate, capture }) {
      await navigate('ManagerConsole');
      await waitForText(page, 'Step 1 of 3');
      await capture();
      await tap(page, 'Set up my complex');
      await tap(page, 'Save and continue');
      await waitForText(page, 'Enter the city.');
      await capture('invalid');
      await tap(page, 'Time zone, not set');
      await page.getByLabel('Search by city').fill('sa');
      await capture('time-zone');
    },
  },
  {
    name: 'setup-pitch',
    async setUp() {
      const account = await createTestUser({ role: 'manager' });
      await seedComplex({ managerId: account.id, slotTemplate: null, isListed: false });
      return { account };
    },
    async steps({ page, navigate, capture }) {
      await navigate('ManagerConsole');
      await waitForText(page, 'Step 2 of 3');
      await capture();
      await tap(page, 'Pitches', 'tab');
      await capture('empty');
    },
  },
  {
    name: 'pitches',
    account: 'manager',
    async steps({ page, navigate, capture }) {
      await navigate('ManagerConsole');
      await tap(page, 'Pitches', 'tab');
      await capture();
      await page
        .getByText(/^Peak /)
        .first()
        .click();
      await waitForText(page, 'Peak days');
      await capture('editor');
      await page.getByLabel('Price per slot', { exact: true }).fill('1,200');
      await tap(page, 'Save pitch');
      await tap(page, 'Back');
      await capture('discard');
    },
  },
  {
    name: 'hours',
    setUp,
    async steps({ page, navigate, capture }) {
      await navigate('ManagerConsole');
      await tap(page, 'Hours', 'tab');
      await capture();
      await tap(page, formatCalendarDate(getDate(1), 'dddd'), 'switch');
      await waitForText(page, 'outside these hours');
      await capture('preview');
      await tap(page, 'Save hours');
      await waitForText(page, 'These bookings stay');
      await capture('review');
    },
  },
  {
    name: 'closures',
    setUp,
    async steps({ page, navigate, capture }) {
      await navigate('ManagerConsole');
      await tap(page, 'Hours', 'tab');
      await tap(page, 'Closures', 'tab');
      await capture('empty');
      await tap(page, 'Add a closure');
      await tap(page, formatCalendarDate(getDate(0), 'dddd D MMMM YYYY'));
      await tap(page, 'Next month');
      await tap(page, /day 9 \w+ \d{4}$/);
      await capture('new');
      await tap(page, 'Close these days');
      await waitForText(page, 'Keep 2 bookings');
      await capture('bookings');
      await tap(page, 'Keep 2 bookings');
      await capture();
    },
  },
  {
    name: 'complex',
    account: 'manager',
    async steps({ page, navigate, capture, goOffline }) {
      await navigate('ManagerConsole');
      await tap(page, 'Complex', 'tab');
      await capture();
      await page.getByRole('img', { name: /^Map of/ }).scrollIntoViewIfNeeded();
      await capture('position');
      await page.getByLabel('Points per match').fill('20');
      await page.getByText(/^A full match earns/).scrollIntoViewIfNeeded();
      await capture('loyalty');
      await goOffline();
      await capture('offline');
    },
  },
  {
    name: 'console-loading',
    account: 'manager',
    setUp: ({ holdReads }) => holdReads('complexes'),
    steps: ({ navigate }) => navigate('ManagerConsole'),
  },
  {
    name: 'console-error',
    account: 'manager',
    setUp: ({ failReads }) => failReads('complexes'),
    async steps({ page, navigate }) {
      await navigate('ManagerConsole');
      await waitForText(page, 'Retry');
    },
  },
];
