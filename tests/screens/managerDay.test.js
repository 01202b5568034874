import { formatCalendarDate } from '@five-side/functions/domain';
import { waitFor } from '@testing-library/react-native';
import {
  createTestUser,
  getLocalTime,
  seedMatch,
  seedPitch,
  seedSlot,
} from '../../dev/factories/index.js';
import { getBusinessDate, seedManagedComplex } from '../server/manager/fixtures.js';
import { readCollection, readDocument } from '../support/database.js';
import { renderApp } from '../support/renderApp.js';

let manager, complex, pitch;

beforeEach(async () => {
  ({ manager, complex, pitch } = await seedManagedComplex());
});

async function openDay(dayOffset) {
  const app = await renderApp(manager);
  await app.press('Manager console');
  await app.findByLabelText('Bookings: 0');
  await app.press(formatCalendarDate(getBusinessDate(dayOffset), 'dddd D MMMM'));
  return app;
}

async function seedBooking(dayOffset, fields) {
  const organiser = await createTestUser({ displayName: 'Theo Grant' });
  return seedMatch({ organiser, complex, pitch, startsAt: getLocalTime(dayOffset, 19), ...fields });
}

function seedFreeSlots(...hours) {
  return Promise.all(
    hours.map(hour => seedSlot({ complex, pitch, startsAt: getLocalTime(3, hour) })),
  );
}

it("shows a booking and the day's figures as soon as it is made", async () => {
  await seedFreeSlots(18, 19);
  const app = await openDay(3);
  await app.findByLabelText('Bookings: 0');
  await seedBooking(3);

  expect(
    await app.findByLabelText('19:00, Theo Grant, Pitch 1 · 1 player · €80'),
  ).toBeOnTheScreen();
  expect(await app.findByLabelText('Occupancy: 50%')).toBeOnTheScreen();
  expect(app.getByLabelText('To collect: €80')).toBeOnTheScreen();
});

it('opens on the bookings, without the free slots', async () => {
  await Promise.all([seedFreeSlots(18), seedBooking(3)]);
  const app = await openDay(3);
  await app.findByLabelText(/^19:00, Theo Grant/);

  expect(app.queryByLabelText(/^18:00, Pitch 1, Free/)).not.toBeOnTheScreen();
});

it('limits the list and the figures to the filtered pitch', async () => {
  const rooftop = await seedPitch({ complex, name: 'Rooftop' });
  await Promise.all([seedBooking(3), seedBooking(3, { pitch: rooftop, usedFreeGame: true })]);
  const app = await openDay(3);
  await app.findByLabelText('Bookings: 2');
  await app.press('Rooftop');

  expect(app.getByText(/1 player/)).toHaveTextContent('Rooftop · 1 player · Free game');
  expect(app.getByLabelText('To collect: €0')).toBeOnTheScreen();
});

it('marks a past booking as played', async () => {
  await seedBooking(-1);
  const app = await openDay(-1);
  await app.press(/^Mark played/);

  expect(await app.findByText('Played')).toBeOnTheScreen();
});

it('records a no-show for a match that became played automatically', async () => {
  await seedBooking(-1, { state: 'played' });
  const app = await openDay(-1);
  await app.press(/^19:00, Theo Grant/);
  await app.press('Record a no-show');
  await app.press('Record no-show');

  expect(await app.findByText('No-show')).toBeOnTheScreen();
});

it('requires a reason to cancel a booking', async () => {
  const match = await seedBooking(3);
  const app = await openDay(3);
  await app.press(/^19:00, Theo Grant/);
  await app.press('Cancel this booking');
  await app.press('Cancel booking');
  await app.findByText('Give the players a reason.');
  await app.type('Reason', 'Flooded pitch');
  await app.press('Cancel booking');
  await app.findByText('Booking cancelled');

  expect(await readDocument(`matches/${match.id}`)).toMatchObject({
    state: 'cancelled',
    cancellationReason: 'Flooded pitch',
  });
});

it('enters a phone booking with a private note, and unblocks it', async () => {
  await seedFreeSlots(19);
  const app = await openDay(3);
  await app.press('Block a slot');
  await app.press('Block slot, 19:00, Pitch 1');
  await app.press('Phone booking');
  await app.type('Private note', 'Mr Diallo');
  await app.press('Block');
  await app.findByText('1 slot blocked');
  await app.findByLabelText('19:00, Mr Diallo, Pitch 1 · Phone booking · €80');
  await app.press('Unblock, 19:00, Pitch 1');
  await app.press('Remove');
  await app.press('Free slots');

  expect(await app.findByLabelText('Block slot, 19:00, Pitch 1')).toBeOnTheScreen();
});

it('blocks several selected slots at once', async () => {
  await seedFreeSlots(18, 19, 20);
  const app = await openDay(3);
  await app.press('Block a slot');
  await app.press('Select slots');
  await app.press('Select all');
  await app.press(/^19:00, Pitch 1, Free/);
  await app.press('Block 2 slots');
  await app.press('Block');
  await app.findByText('2 slots blocked');

  expect(await readCollection('slots', { pitchId: pitch.id, status: 'free' })).toMatchObject([
    { startsAt: getLocalTime(3, 19) },
  ]);
});

it('keeps the day on screen and disables its actions offline', async () => {
  await seedFreeSlots(19);
  const app = await openDay(3);
  await app.press('Free slots');
  const blockButton = await app.findByLabelText('Block slot, 19:00, Pitch 1');
  app.setConnected(false);

  await waitFor(() => expect(blockButton).toBeDisabled());
});

it('returns to Home when the console is closed', async () => {
  const app = await openDay(0);
  await app.press('Hours');
  await app.press('Close console');

  expect(await app.findByText('No matches yet')).toBeOnTheScreen();
});
