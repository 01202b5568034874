import { HOUR_MS } from '../common/index.js';
import { isWithinOpeningHours } from './isWithinOpeningHours.js';

const FRIDAY = 5;
const complex = {
  timezone: 'Europe/Paris',
  slotTemplate: {
    slotDurationMinutes: 120,
    weeklyHours: [{ weekday: FRIDAY, opensAt: '18:00', closesAt: '01:00' }],
  },
};

it.each([
  ['starts at opening time', '2027-02-05', '2027-02-05T18:00+01:00', true],
  ['starts before opening time', '2027-02-05', '2027-02-05T17:30+01:00', false],
  ['ends at closing time', '2027-02-05', '2027-02-06T00:00+01:00', true],
  ['ends after closing time', '2027-02-05', '2027-02-06T00:30+01:00', false],
  ["lies in the previous day's night", '2027-02-06', '2027-02-06T00:00+01:00', true],
  ['lies on a closed day', '2027-02-06', '2027-02-06T19:00+01:00', false],
])('classifies a booking that %s', (_, businessDate, startTime, expected) => {
  const startsAt = Date.parse(startTime);
  const booking = { businessDate, startsAt, endsAt: startsAt + HOUR_MS };

  expect(isWithinOpeningHours(complex, booking)).toBe(expected);
});
