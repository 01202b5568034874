import { waitFor } from '@testing-library/react-native';
import {
  createId,
  createTestUser,
  getLocalTime,
  seedBookableSlot,
  seedComplex,
  seedLoyaltyPoints,
  seedSlot,
} from '../../dev/factories/index.js';
import { HOUR_MS } from '../../functions/src/domain/index.js';
import { SlotTile } from '../../src/features/complexes/components/SlotTile';
import { openBookingConfirm, openSlotGrid } from '../support/bookingFlow.js';
import { getSlotLabel } from '../support/getSlotLabel.js';
import { readCollection, updateDocument } from '../support/database.js';
import { renderApp } from '../support/renderApp.js';

const TITLE_LABEL = 'Match title (optional)';
let player;

beforeEach(async () => {
  player = await createTestUser();
});

afterEach(() => jest.restoreAllMocks());

describe('complex list', () => {
  const location = { getCurrentPosition: jest.fn() };
  let city;

  async function searchCity(app) {
    await app.press('Book a match');
    await app.type('Search by name or city', city);
  }

  async function findCardLabels(app) {
    const cards = await app.findAllByLabelText(new RegExp(`, ${city}`));
    return cards.map(card => card.props.accessibilityLabel.replace(city, 'City'));
  }

  beforeEach(async () => {
    city = createId();
    location.getCurrentPosition.mockReset();
    await seedComplex({ name: 'Zénith', city, lat: 0, lng: 0.01, isPartner: true });
    await seedComplex({ name: 'arena', city, lat: 0, lng: 1, minPrice: 62.5 });
    await seedComplex({ name: 'Unlisted', city, isListed: false });
  });

  it('lists the listed complexes by name without asking for the location', async () => {
    const app = await renderApp(player, { location });
    await searchCity(app);
    expect(await findCardLabels(app)).toEqual([
      'arena, City, from €62.50',
      'Zénith, City, from €80, earns loyalty points',
    ]);
    expect(location.getCurrentPosition).not.toHaveBeenCalled();
  });

  it('sorts by distance on request, and again after a restart', async () => {
    location.getCurrentPosition.mockResolvedValue({ lat: 0, lng: 0 });
    const app = await renderApp(player, { location });
    const setItem = jest.spyOn(app.services.storage, 'setItem');
    await searchCity(app);
    await app.press('Sort by distance');
    await waitFor(() => expect(setItem.mock.calls.join()).toMatch(/isLocationEnabled\W+true/));

    const restartedApp = await app.restart();
    await searchCity(restartedApp);
    await restartedApp.findByText('Nearest first');
    expect((await findCardLabels(restartedApp))[0]).toMatch(/^Zénith, City · 1\.1\skm/);
  });

  it('stays alphabetical and says why when the location is refused', async () => {
    const app = await renderApp(player);
    await searchCity(app);
    await app.press('Sort by distance');
    await app.findByText(/Allow location/);
    expect((await findCardLabels(app))[0]).toMatch(/^arena/);
  });
});

describe('slot grid', () => {
  it('shows a peak slot with its own price', async () => {
    const { complex, pitch, slot } = await seedBookableSlot();
    await seedSlot({ complex, pitch, startsAt: slot.endsAt, price: 95 });
    const app = await renderApp(player);
    await openSlotGrid(app, { complex, slot });
    expect(await app.findByLabelText('Pitch 1, 20:00, free, €95')).toHaveTextContent('20:00€95');
  });

  it('hides a slot that has started', async () => {
    const { complex, pitch, slot } = await seedBookableSlot();
    const { businessDate } = slot;
    await seedSlot({ complex, pitch, businessDate, startsAt: Date.now() - HOUR_MS / 2 });
    const app = await renderApp(player);
    await openSlotGrid(app, { complex, slot });
    expect(await app.findAllByLabelText(/^Pitch 1, /)).toHaveLength(1);
  });

  it('renders one tile when one slot changes', async () => {
    const renderTile = jest.spyOn(SlotTile, 'type');
    const { complex, pitch, slot } = await seedBookableSlot();
    await seedSlot({ complex, pitch, startsAt: slot.endsAt });
    const app = await renderApp(player);
    await openSlotGrid(app, { complex, slot });
    await app.findByText('2 free · 60 min');

    renderTile.mockClear();
    await updateDocument(`slots/${slot.id}`, { status: 'booked' });
    expect(await app.findByLabelText(getSlotLabel({ pitch, slot }, 'taken'))).toBeDisabled();
    expect(renderTile).toHaveBeenCalledTimes(1);
  });
});

describe('Booking confirm', () => {
  let bookableSlot;
  let app;

  async function openConfirm(fields) {
    bookableSlot = await seedBookableSlot(fields);
    app = await renderApp(player);
    await openBookingConfirm(app, bookableSlot);
  }

  function readMatches() {
    return readCollection('matches', { organiserId: player.id });
  }

  async function confirmBooking() {
    await app.press('Confirm');
    await waitFor(() => expect(app.queryByText('Confirm booking')).not.toBeOnTheScreen());
    return readMatches();
  }

  it('books with the title, player count and free game chosen', async () => {
    await openConfirm({ isPartner: true });
    await seedLoyaltyPoints({ user: player, complex: bookableSlot.complex, points: 50 });
    await app.type(TITLE_LABEL, 'Tuesday Five');
    await app.press('Increase players');
    await app.press('Use my free game');
    expect(app.getByText('€0')).toBeOnTheScreen();
    expect(await confirmBooking()).toMatchObject([
      { title: 'Tuesday Five', maxPlayers: 11, usedFreeGame: true },
    ]);
  });

  it('names the limit under a title of 61 characters', async () => {
    await openConfirm();
    await app.type(TITLE_LABEL, 'x'.repeat(61));
    await app.press('Confirm');
    expect(await app.findByText('Use 60 characters or fewer.')).toBeOnTheScreen();
  });

  it('warns when the cancellation deadline has passed', async () => {
    await openConfirm({ startsAt: Date.now() + 20 * HOUR_MS });
    expect(app.getByText("You won't be able to cancel")).toBeOnTheScreen();
  });

  it('asks for a second Confirm when the price has changed', async () => {
    await openConfirm();
    await updateDocument(`slots/${bookableSlot.slot.id}`, { price: 95 });
    await app.press('Confirm');
    await app.findByText('The price changed from €80 to €95.');
    expect(await confirmBooking()).toMatchObject([{ price: 95 }]);
  });

  it('keeps the title for another slot when this one is taken', async () => {
    await openConfirm();
    const { complex, pitch, slot } = bookableSlot;
    await seedSlot({ complex, pitch, startsAt: getLocalTime(3, 21) });
    await app.type(TITLE_LABEL, 'Tuesday Five');
    await updateDocument(`slots/${slot.id}`, { status: 'booked' });
    await app.findByText('This slot was just taken');
    await app.press('Pick another slot');
    await app.press('Pitch 1, 21:00, free');
    expect(await app.findByLabelText(TITLE_LABEL)).toHaveDisplayValue('Tuesday Five');
  });

  it('books once when Confirm is pressed again after a lost reply', async () => {
    await openConfirm();
    const sendRequest = global.fetch;
    jest.spyOn(global, 'fetch').mockImplementationOnce(async (...args) => {
      await sendRequest(...args);
      throw new TypeError('Network request failed');
    });
    await app.press('Confirm');
    await app.findByText(/Something went wrong/);
    expect(await readMatches()).toHaveLength(1);
    expect(await confirmBooking()).toHaveLength(1);
    expect(app.queryByText('This slot was just taken')).toBeNull();
  });

  it('disables Confirm offline and says why', async () => {
    await openConfirm();
    app.setConnected(false);
    expect(await app.findByText("You're offline. Reconnect to book.")).toBeOnTheScreen();
    expect(app.getByLabelText('Confirm')).toBeDisabled();
  });
});
