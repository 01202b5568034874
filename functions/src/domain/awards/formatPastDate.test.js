import { formatPastDate } from './formatPastDate.js';

const NOW = Date.parse('2027-01-11T12:00Z');

it.each([
  ['2027-01-10T19:00Z', 'Yesterday'],
  ['2027-01-05T19:00Z', '5 Jan'],
  ['2026-12-31T23:30Z', '1 Jan'],
  ['2026-12-01T19:00Z', '1 Dec 2026'],
])('formats %s in Europe/Paris as %s', (isoTime, expectedText) => {
  expect(formatPastDate(Date.parse(isoTime), 'Europe/Paris', NOW)).toBe(expectedText);
});
