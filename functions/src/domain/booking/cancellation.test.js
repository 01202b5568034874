import { canOrganiserCancel, formatTime, getCancellationDeadline } from '../index.js';

const match = { state: 'upcoming', startsAt: Date.parse('2027-03-28T20:00+02:00') };
const deadline = Date.parse('2027-03-27T18:00Z');

it('allows the organiser to cancel until exactly 24 elapsed hours before the start', () => {
  expect(canOrganiserCancel(match, deadline)).toBe(true);
  expect(canOrganiserCancel(match, deadline + 1)).toBe(false);
});

it('shows the deadline before a clock change in the local time of that day', () => {
  expect(formatTime(getCancellationDeadline(match), 'Europe/Paris')).toBe('19:00');
});
