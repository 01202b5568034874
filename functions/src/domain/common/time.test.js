import { getCancellationDeadline } from './deadlines.js';
import { formatDateTime, formatRelativeDay } from './time.js';

const TIMEZONE = 'Europe/Paris';

it('formats a time in the given time zone', () => {
  expect(formatDateTime(Date.parse('2027-02-09T19:00Z'), TIMEZONE)).toBe('Tue 9 Feb, 20:00');
});

it('compares calendar days in the given time zone', () => {
  const now = Date.parse('2027-02-09T22:30Z');
  expect(formatRelativeDay(Date.parse('2027-02-09T23:30Z'), TIMEZONE, now)).toBe('Tomorrow');
});

it('sets the cancellation deadline 24 elapsed hours before a start that follows a clock change', () => {
  const deadline = getCancellationDeadline({ startsAt: Date.parse('2027-03-28T20:00+02:00') });
  expect(formatDateTime(deadline, TIMEZONE)).toBe('Sat 27 Mar, 19:00');
});
