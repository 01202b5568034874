import { getReplayStartTime } from '../index.js';

it.each([
  ['the following week', '2027-02-02T19:00Z', '2027-02-02T21:00Z', '2027-02-09T19:00Z'],
  [
    'the same wall time after a clock change',
    '2027-03-23T19:00Z',
    '2027-03-24',
    '2027-03-30T18:00Z',
  ],
  ['the first future occurrence', '2027-02-02T19:00Z', '2027-02-24', '2027-03-02T19:00Z'],
  ['a later week at the start time', '2027-02-02T19:00Z', '2027-02-09T19:00Z', '2027-02-16T19:00Z'],
  ['the wall time that one week skipped', '2027-03-21T01:30Z', '2027-03-29', '2027-04-04T00:30Z'],
])('getReplayStartTime returns %s', (_, startsAt, now, expected) => {
  const replayStartTime = getReplayStartTime({
    startsAt: Date.parse(startsAt),
    timezone: 'Europe/Paris',
    now: Date.parse(now),
  });
  expect(replayStartTime).toBe(Date.parse(expected));
});
