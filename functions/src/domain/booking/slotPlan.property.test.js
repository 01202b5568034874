import fc from 'fast-check';
import moment from 'moment-timezone';
import {
  addCalendarDays,
  generateSlotTimes,
  getCalendarDate,
  getPlannedSlots,
  getSlotChanges,
  MINUTE_MS,
} from '../index.js';

const SETTINGS = { seed: 2027, numRuns: 150 };
const pitch = { id: 'pitch1', active: true, pricePerSlot: 80 };

// Half-hour and midnight clock changes, and the extreme UTC offsets.
const timezones = fc.constantFrom(
  'Europe/Paris',
  'America/New_York',
  'America/Santiago',
  'America/Havana',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);
const clockChangeDates = fc.constantFrom(
  ...['03-14', '03-28', '04-04', '09-05', '10-03', '10-31', '11-07'].map(day => `2027-${day}`),
);
const wallTimes = fc
  .integer({ min: 0, max: 95 })
  .map(quarterCount => moment.utc(quarterCount * 15 * MINUTE_MS).format('HH:mm'));
const hours = fc.record({
  timezone: timezones,
  opensAt: wallTimes,
  closesAt: wallTimes,
  slotDurationMinutes: fc.integer({ min: 30, max: 180 }),
});
const complexes = hours.map(({ timezone, slotDurationMinutes, opensAt, closesAt }) => ({
  id: 'complex1',
  timezone,
  slotTemplate: {
    slotDurationMinutes,
    weeklyHours: [1, 2, 3, 4, 5, 6, 7].map(weekday => ({ weekday, opensAt, closesAt })),
  },
}));

function listDatesAround(calendarDate) {
  return [-2, -1, 0, 1].map(dayCount => addCalendarDays(calendarDate, dayCount));
}

function planDates(complex, businessDates) {
  return businessDates.flatMap(businessDate => getPlannedSlots({ complex, pitch, businessDate }));
}

function findOverlappingSlots(slots) {
  const sorted = [...slots].sort((first, second) => first.startsAt - second.startsAt);
  return sorted.filter((slot, index) => index > 0 && slot.startsAt < sorted[index - 1].endsAt);
}

function applyChanges(storedSlots, { slotsToWrite, slotsToDelete }) {
  const replacedIds = new Set([...slotsToWrite, ...slotsToDelete].map(({ id }) => id));
  return [...storedSlots.filter(({ id }) => !replacedIds.has(id)), ...slotsToWrite];
}

it('generates consecutive slots of the template length, starting on the business date', () => {
  const property = fc.property(hours, clockChangeDates, (dayHours, businessDate) => {
    const slots = generateSlotTimes({ ...dayHours, businessDate });
    fc.pre(slots.length > 0);
    const duration = dayHours.slotDurationMinutes * MINUTE_MS;
    const openingTime = slots[0].startsAt;

    expect(getCalendarDate(openingTime, dayHours.timezone)).toBe(businessDate);
    expect(slots).toEqual(
      slots.map((_, index) => ({
        startsAt: openingTime + index * duration,
        endsAt: openingTime + (index + 1) * duration,
      })),
    );
  });
  fc.assert(property, SETTINGS);
});

it('keeps bookings, never overlaps and converges when hours and time zone change', () => {
  const inputs = fc.record({
    oldComplex: complexes,
    complex: complexes,
    businessDates: clockChangeDates.chain(date =>
      fc.shuffledSubarray(listDatesAround(date), { minLength: 4 }),
    ),
    bookingInterval: fc.integer({ min: 2, max: 12 }),
  });
  const property = fc.property(
    inputs,
    ({ oldComplex, complex, businessDates, bookingInterval }) => {
      let storedSlots = planDates(oldComplex, businessDates).map((slot, index) =>
        index % bookingInterval === 0 ? { ...slot, status: 'booked' } : slot,
      );
      const bookedSlots = storedSlots.filter(slot => slot.status === 'booked');
      const getChanges = businessDate =>
        getSlotChanges({ complex, pitch, businessDate, storedSlots, now: 0 });

      for (const businessDate of businessDates) {
        storedSlots = applyChanges(storedSlots, getChanges(businessDate));
        expect(findOverlappingSlots(storedSlots)).toEqual([]);
      }
      expect(storedSlots.filter(slot => slot.status === 'booked')).toEqual(bookedSlots);
      expect(businessDates.flatMap(date => Object.values(getChanges(date)).flat())).toEqual([]);
    },
  );
  fc.assert(property, SETTINGS);
});
