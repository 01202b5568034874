import { getDayEntries, getDaySummary } from './dayEntries.js';

const pitches = [{ id: 'north' }, { id: 'south' }];

function createDocument(id, fields) {
  return { id, pitchId: 'north', startsAt: 0, endsAt: 1, price: 80, ...fields };
}

function getEntries({ slots = [], matches = [], slotNotes = [] }) {
  return getDayEntries({ pitches, slots, matches, slotNotes });
}

it('orders entries by start time, then by pitch', () => {
  const entries = getEntries({
    slots: [
      createDocument('third', { status: 'free', startsAt: 5 }),
      createDocument('first', { status: 'free' }),
    ],
    matches: [createDocument('second', { state: 'upcoming', pitchId: 'south' })],
  });

  expect(entries.map(entry => entry.id)).toEqual(['first', 'second', 'third']);
});

it('represents a booked slot by its match alone', () => {
  const entries = getEntries({
    slots: [createDocument('slot', { status: 'booked' })],
    matches: [createDocument('match', { state: 'upcoming' })],
  });

  expect(entries).toMatchObject([{ id: 'match', status: 'booked' }]);
});

it('counts app and phone bookings, but not cancellations, blocks or closures', () => {
  const entries = getEntries({
    slots: [
      createDocument('free', { status: 'free' }),
      createDocument('phone', { status: 'blocked', price: 0.2 }),
      createDocument('blocked', { status: 'blocked' }),
      createDocument('closed', { status: 'blocked', closureId: 'closure' }),
    ],
    matches: [
      createDocument('played', { state: 'closed', price: 0.1 }),
      createDocument('freeGame', { state: 'upcoming', usedFreeGame: true }),
      createDocument('noShow', { state: 'cancelled', isNoShow: true }),
    ],
    slotNotes: [{ id: 'phone', note: '', isPhoneBooking: true }],
  });

  expect(getDaySummary(entries)).toEqual({
    bookingCount: 3,
    occupancyPercent: 75,
    amountToCollect: 0.3,
  });
});

it('reports an occupancy of 0 for a day with no slot', () => {
  expect(getDaySummary([]).occupancyPercent).toBe(0);
});
