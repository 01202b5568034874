import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createTestUser,
  getLocalTime,
  seedBookableSlot,
  seedCommunityLink,
  seedComplex,
  seedMatch,
  seedPitch,
  seedSlot,
} from '../../dev/factories/index.js';
import { HOUR_MS } from '../../functions/src/domain/index.js';
import { openBookingConfirm, openSlotGrid } from '../support/bookingFlow.js';
import { getSlotLabel } from '../support/getSlotLabel.js';
import { readCollection, readDocument, updateDocument } from '../support/database.js';
import { createNamedUsers, renderMatchDetail } from '../support/matchScreens.js';
import { renderApp } from '../support/renderApp.js';

it('check 1: a booked slot shows as taken, and its match is on Home with 1 joined', async () => {
  const bookableSlot = await seedBookableSlot({ startsAt: getLocalTime(1, 19) });
  const app = await renderApp(await createTestUser());
  await openBookingConfirm(app, bookableSlot);
  await app.press('Confirm');
  await app.press('Skip for now');
  await app.findByLabelText('Match options');
  await app.press('Back');

  expect(await app.findByLabelText(/^Open match at/)).toHaveTextContent(/1 joined/);
  await openSlotGrid(app, bookableSlot);
  expect(await app.findByLabelText(getSlotLabel(bookableSlot, 'taken'))).toBeDisabled();
});

it('check 2: of two players who confirm one slot, one sees "This slot was just taken"', async () => {
  const bookableSlot = await seedBookableSlot();
  const users = await createNamedUsers('Ana', 'Ben');
  const apps = [await renderApp(users[0]), await renderApp(users[1])];
  for (const app of apps) {
    await openBookingConfirm(app, bookableSlot);
  }
  await act(async () => apps.forEach(app => fireEvent.press(app.getByLabelText('Confirm'))));

  await screen.findByText('Invite players');
  const [booking, ...otherBookings] = await readCollection('bookings', {
    slotId: bookableSlot.slot.id,
  });
  const losingApp = apps[users.findIndex(({ id }) => id !== booking.bookedById)];
  expect(otherBookings).toEqual([]);
  expect(await losingApp.findByText('This slot was just taken')).toBeOnTheScreen();
  expect(await losingApp.findByLabelText(getSlotLabel(bookableSlot, 'taken'))).toBeDisabled();
});

describe('Replay', () => {
  let users;
  let complex;
  let pitch;
  let oldMatch;
  let defaultSlot;

  function readReplays() {
    return readCollection('matches', { replayOfMatchId: oldMatch.id });
  }

  beforeEach(async () => {
    users = await createNamedUsers('Ana', 'Ben', 'Cleo');
    complex = await seedComplex();
    pitch = await seedPitch({ complex });
    oldMatch = await seedMatch({
      organiser: users[1],
      joined: [users[0], users[2]],
      complex,
      pitch,
      startsAt: getLocalTime(-5, 20),
      state: 'closed',
      title: 'Weekly Five',
      maxPlayers: 12,
    });
    await Promise.all(users.slice(1).map(user => seedCommunityLink(users[0], user)));
    defaultSlot = await seedSlot({ complex, pitch, startsAt: getLocalTime(2, 20) });
  });

  it('check 10: three taps book the next week and invite the former players', async () => {
    const app = await renderApp(users[0]);
    await app.press(/^Replay Weekly Five/);
    await app.press('Confirm');
    expect(await app.findByRole('checkbox', { name: 'Ben', checked: true })).toBeOnTheScreen();
    expect(await app.findByRole('checkbox', { name: 'Cleo', checked: true })).toBeOnTheScreen();
    await app.press('Send 2 invitations');
    await app.findByText('Invitations sent');

    expect(await readReplays()).toMatchObject([
      {
        organiserId: users[0].id,
        slotId: defaultSlot.id,
        title: 'Weekly Five',
        maxPlayers: 12,
        invitedIds: expect.arrayContaining([users[1].id, users[2].id]),
      },
    ]);
  });

  it.each([
    ['the player changes the slot', 'free', app => app.press('Change slot')],
    ['the default slot is taken', 'booked', app => app.findByText(/20:00 isn't free/)],
  ])('continues from the grid when %s', async (_, status, reachGrid) => {
    await updateDocument(`slots/${defaultSlot.id}`, { status });
    const slot = await seedSlot({ complex, pitch, startsAt: defaultSlot.endsAt });
    const app = await renderApp(users[0]);
    await app.press(/^Replay Weekly Five/);
    await reachGrid(app);
    await app.press(getSlotLabel({ pitch, slot }));
    await app.press('Confirm');
    await app.findByText('Invite players');
    expect(await readReplays()).toMatchObject([{ slotId: slot.id, title: 'Weekly Five' }]);
  });
});

describe('cancellation cutoff', () => {
  async function openMatchOptions(hoursBeforeStart) {
    const organiser = await createTestUser();
    const weeklyHours = [1, 2, 3, 4, 5, 6, 7].map(weekday => ({
      weekday,
      opensAt: '00:00',
      closesAt: '00:00',
    }));
    const complex = await seedComplex({ slotTemplate: { slotDurationMinutes: 60, weeklyHours } });
    const startsAt = (Math.round(Date.now() / HOUR_MS) + hoursBeforeStart) * HOUR_MS;
    const match = await seedMatch({ organiser, complex, startsAt });
    const app = await renderMatchDetail(organiser, match);
    await app.press('Match options');
    return { app, match };
  }

  it('check 11: cancelling 30 hours before the start frees the slot', async () => {
    const { app, match } = await openMatchOptions(30);
    await app.press('Cancel match');
    await app.findByText('Cancel this match?');
    await app.press('Cancel match');
    await app.findByText('Match cancelled');
    expect((await readDocument(`slots/${match.slotId}`)).status).toBe('free');
  });

  it('check 11: 20 hours before the start, cancel is disabled and a call is offered', async () => {
    const { app } = await openMatchOptions(20);
    const openLink = jest.spyOn(app.services.links, 'open');
    expect(await app.findByLabelText('Cancel match')).toBeDisabled();
    await app.press('Call the complex');
    await app.press('Call +33 1 99 00 12 34');
    await waitFor(() => expect(openLink).toHaveBeenCalledWith('tel:+33199001234'));
  });
});

it('check 12: Confirm books at once, with no payment screen', async () => {
  const app = await renderApp(await createTestUser());
  await openBookingConfirm(app, await seedBookableSlot());
  expect(app.getByText('No card needed')).toBeOnTheScreen();
  expect(app.getByText('Pay at the complex')).toBeOnTheScreen();
  await app.press('Confirm');
  expect(await app.findByText(/^Booked: /)).toBeOnTheScreen();
});
