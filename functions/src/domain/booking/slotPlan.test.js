import { getPlannedSlots } from '../index.js';

const FRIDAY = '2027-02-05';

function planSlots({ businessDate = FRIDAY, pitch, ...complexFields }) {
  const weeklyHours = [5, 6].map(weekday => ({ weekday, opensAt: '22:00', closesAt: '02:00' }));
  return getPlannedSlots({
    complex: {
      id: 'complex1',
      timezone: 'Europe/Paris',
      slotTemplate: { slotDurationMinutes: 60, weeklyHours },
      ...complexFields,
    },
    pitch: { id: 'pitch1', active: true, pricePerSlot: 60, ...pitch },
    businessDate,
  });
}

it.each([
  [{ weekdays: [5], startsAt: '22:00', endsAt: '23:00' }, [90, 60, 60, 60]],
  [{ weekdays: [5], startsAt: '23:00', endsAt: '01:00' }, [60, 90, 90, 60]],
  [{ weekdays: [5], startsAt: '00:00', endsAt: '02:00' }, [60, 60, 90, 90]],
  [{ weekdays: [6], startsAt: '00:00', endsAt: '02:00' }, [60, 60, 60, 60]],
])('applies peakPriceRule %j by business date and start time', (rule, expectedPrices) => {
  const slots = planSlots({ pitch: { peakPriceRule: { ...rule, price: 90 } } });
  expect(slots.map(slot => slot.price)).toEqual(expectedPrices);
});

it.each([
  [{ startDate: FRIDAY, endDate: FRIDAY, pitchIds: [] }, true],
  [{ startDate: '2027-02-01', endDate: '2027-02-10', pitchIds: ['pitch1'] }, true],
  [{ startDate: FRIDAY, endDate: FRIDAY, pitchIds: ['pitch2'] }, false],
  [{ startDate: '2027-02-06', endDate: '2027-02-06', pitchIds: [] }, false],
])('closure %j gives isClosed %s for the whole business date', (closure, isClosed) => {
  const slots = planSlots({ closures: [{ id: 'closure1', ...closure }] });
  expect(slots.map(slot => slot.isClosed)).toEqual(Array(4).fill(isClosed));
});

it.each([
  ['an inactive pitch', { pitch: { active: false } }],
  ['a weekday with no hours', { businessDate: '2027-02-08' }],
  ['a complex with no slotTemplate', { slotTemplate: null }],
])('plans no slot for %s', (_, fields) => {
  expect(planSlots(fields)).toEqual([]);
});

it('stops at the next opening time when a clock change moves the closing time past it', () => {
  const weeklyHours = [
    { weekday: 6, opensAt: '23:00', closesAt: '02:30' },
    { weekday: 7, opensAt: '03:00', closesAt: '06:00' },
  ];
  const slots = planSlots({
    businessDate: '2027-03-27',
    slotTemplate: { slotDurationMinutes: 30, weeklyHours },
  });
  expect(slots.at(-1).endsAt).toBe(Date.parse('2027-03-28T03:00+02:00'));
});
