import { formatCalendarDate } from '@five-side/functions/domain';
import { waitFor } from '@testing-library/react-native';
import { createId, createTestUser, seedComplex, seedMatch } from '../../dev/factories/index.js';
import { getBusinessDate, seedManagedComplex } from '../server/manager/fixtures.js';
import { readCollection, readDocument, updateDocument } from '../support/database.js';
import { renderApp } from '../support/renderApp.js';

async function openConsole(manager, serviceOverrides) {
  const app = await renderApp(manager, serviceOverrides);
  await app.press('Manager console');
  return app;
}

async function openTab(tabName, serviceOverrides) {
  const fixture = await seedManagedComplex();
  const app = await openConsole(fixture.manager, serviceOverrides);
  await app.press(tabName);
  return { ...fixture, app };
}

async function pickTime(app, label, time) {
  await app.press(label);
  await app.type('Time', time);
  await app.press('Set time');
}

it('takes a new manager from nothing to a slot that a player books', async () => {
  const name = `Arena ${createId()}`;
  const app = await openConsole(await createTestUser({ role: 'manager' }));
  await app.press('Set up my complex');
  await app.type('Name', name);
  await app.type('Address', '12 Quai de la Loire');
  await app.type('City', 'Paris');
  await app.type('Latitude', '48.8566, 2.3522');
  await app.press('Time zone, not set');
  await app.type('Search by city', 'paris');
  await app.press('Paris');
  await app.press('Currency, not set');
  await app.press('EUR (€)');
  await app.press('Save and continue');
  await app.press('Add a pitch');
  await app.type('Price per slot', '62,50');
  await app.press('Save pitch');
  await app.press('Set opening hours');
  await pickTime(app, 'Monday opens, 09:00', '21:00');
  await app.press('Copy Monday to all days');
  await app.findByText('14 slots a week');
  await app.press('Save hours');
  await app.findByText('Hours saved. Players can book now.');

  const player = await createTestUser();
  const playerApp = await renderApp(player);
  await playerApp.press('Book');
  await playerApp.type(/^Search/, name);
  await playerApp.press(new RegExp(`^${name}`));
  await playerApp.press(formatCalendarDate(getBusinessDate(2), 'dddd D MMMM'));
  await playerApp.press('Pitch 1, 21:00, free');
  await playerApp.press(/^Confirm/);

  await waitFor(async () =>
    expect(await readCollection('matches', { organiserId: player.id })).toMatchObject([
      { complexName: name, price: 62.5, currency: 'EUR', timezone: 'Europe/Paris' },
    ]),
  );
}, 120_000);

it('shows no console entry to a player', async () => {
  const app = await renderApp(await createTestUser());
  await app.findByText('No matches yet');

  expect(app.queryByLabelText('Manager console')).toBeNull();
});

describe('complex editor', () => {
  it('saves the current location and a loyalty rule whose cost it shows', async () => {
    const location = { getCurrentPosition: async () => ({ lat: 45.76404321, lng: 4.8357 }) };
    const { app, complex } = await openTab('Complex', { location });
    await app.press('Use my location');
    await app.press('Partner complex');
    await app.findByText(/^A full match earns 2 free games/);
    await app.press('Save changes');
    await app.findByText('Complex saved');

    await waitFor(() => expect(app.queryByLabelText('Save changes')).not.toBeOnTheScreen());
    expect(await readDocument(`complexes/${complex.id}`)).toMatchObject({
      lat: 45.764043,
      lng: 4.8357,
      isPartner: true,
    });
  });

  it('keeps unsaved edits when closing the console is declined from another tab', async () => {
    const { app } = await openTab('Complex');
    await app.type('City', 'Pantin');
    await app.press('Pitches');
    await app.press('Close console');
    await app.press('Keep editing');

    expect(await app.findByLabelText('City')).toHaveDisplayValue('Pantin');
  });

  it('asks about unsaved edits before it switches complex', async () => {
    const { app, manager } = await openTab('Complex');
    await seedComplex({ managerId: manager.id, name: 'Zenith Dome' });
    await app.type('City', 'Pantin');
    await app.press(/switch complex$/);
    await app.press('Zenith Dome');
    await app.press('Discard');

    expect(await app.findByLabelText('Zenith Dome, switch complex')).toBeOnTheScreen();
  });

  it('returns to the current complex when adding another is abandoned', async () => {
    const { app, complex } = await openTab('Complex');
    await app.press(/switch complex$/);
    await app.press('Add a complex');
    await app.press('Back');

    expect(await app.findByLabelText(`${complex.name}, switch complex`)).toBeOnTheScreen();
  });
});

describe('pitch editor', () => {
  it('says beside the switch why a booked pitch cannot be deactivated', async () => {
    const { app, complex, pitch } = await openTab('Pitches');
    await seedMatch({ organiser: await createTestUser(), complex, pitch });
    await app.press(/^Edit Pitch 1/);
    await app.press('Active');
    await app.press('Save pitch');

    // The field and the snackbar.
    await waitFor(() => expect(app.getAllByText(/upcoming bookings/)).toHaveLength(2));
  });

  it('asks which reading of an ambiguous price is meant', async () => {
    const { app } = await openTab('Pitches');
    await app.press(/^Edit Pitch 1/);
    await app.type('Price per slot', '1,200');
    await app.press('Save pitch');

    expect(await app.findByText('Type 1200 or 1.20.')).toBeOnTheScreen();
  });

  it('saves a peak price for the chosen weekdays and hours', async () => {
    const { app } = await openTab('Pitches');
    await app.press(/^Edit Pitch 1/);
    await app.press('Peak price');
    await app.type('Peak price per slot', '95');
    await app.press('Saturday');
    await pickTime(app, 'Peak starts, 18:00', '19:00');
    await app.press('Save pitch');

    expect(await app.findByText('Peak €95 · Mon–Sat · 19:00–22:00')).toBeOnTheScreen();
  });

  it('keeps unsaved edits when going back is declined', async () => {
    const { app } = await openTab('Pitches');
    await app.press('Add a pitch');
    await app.type('Name', 'Rooftop');
    await app.press('Back');
    await app.press('Keep editing');

    expect(app.getByLabelText('Name')).toHaveDisplayValue('Rooftop');
  });
});

describe('hours', () => {
  async function seedBooking({ complex, pitch }) {
    const organiser = await createTestUser({ displayName: 'Theo Grant' });
    return seedMatch({ organiser, complex, pitch });
  }

  it('names the bookings outside the new hours before saving, and keeps them', async () => {
    const { app, ...fixture } = await openTab('Hours');
    const match = await seedBooking(fixture);
    await pickTime(app, 'Monday closes, 21:00', '19:00');
    await app.press('Copy Monday to all days');
    await app.findByText(/1 booking outside these hours/);
    await app.press('Save hours');
    await app.findByText('Theo Grant');
    await app.press('Save and keep bookings');
    await app.findByText('Hours saved');

    expect(await readDocument(`slots/${match.slotId}`)).toMatchObject({ status: 'booked' });
  });

  it('disables saving while a day runs into the next opening', async () => {
    const { app } = await openTab('Hours');
    await pickTime(app, 'Tuesday opens, 18:00', '01:00');
    await pickTime(app, 'Monday closes, 21:00', '02:00');

    await app.findAllByText('Monday closes after Tuesday opens at 01:00.');
    expect(app.getByLabelText('Save hours')).toBeDisabled();
  });

  it('lists the bookings inside a new closure, and cancels one', async () => {
    const { app, ...fixture } = await openTab('Hours');
    const match = await seedBooking(fixture);
    await app.press('Closures');
    await app.press('Add a closure');
    await app.press(formatCalendarDate(getBusinessDate(0), 'dddd D MMMM YYYY'));
    await app.press('Next month');
    await app.press(/day 28 \w+ \d{4}$/);
    await app.press('Close these days');
    await app.press(/^Cancel .*19:00$/);
    await app.type('Reason', 'New turf');
    await app.press('Cancel booking');

    expect(await app.findByText('No bookings on these days')).toBeOnTheScreen();
    expect(await readDocument(`slots/${match.slotId}`)).toMatchObject({ status: 'blocked' });
  });

  it('removes a closure', async () => {
    const { app, complex } = await openTab('Hours');
    const date = getBusinessDate(40);
    await updateDocument(`complexes/${complex.id}`, {
      closures: [{ id: 'works', startDate: date, endDate: date, pitchIds: [] }],
    });
    await app.press('Closures');
    await app.press(formatCalendarDate(date, 'ddd D MMM YYYY'));
    await app.press('Remove closure');
    await app.press('Remove');

    expect(await app.findByText('No closures planned')).toBeOnTheScreen();
  });
});
