import { findReplaySlot, getReplayStartTime, getReplayTarget } from '../index.js';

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

it('keeps a Replay after midnight under the opening day', () => {
  const match = {
    startsAt: Date.parse('2027-02-06T00:30+01:00'),
    businessDate: '2027-02-05',
    timezone: 'Europe/Paris',
  };
  expect(getReplayTarget(match, Date.parse('2027-02-15'))).toEqual({
    startsAt: Date.parse('2027-02-20T00:30+01:00'),
    businessDate: '2027-02-19',
  });
});

it.each([
  [['free', 'free'], 'samePitch'],
  [['free', 'booked'], 'otherPitch'],
  [['blocked', 'booked'], undefined],
])('findReplaySlot with statuses %j chooses %s', ([otherStatus, sameStatus], expectedPitchId) => {
  const slots = [
    { pitchId: 'samePitch', startsAt: 1, status: 'free' },
    { pitchId: 'otherPitch', startsAt: 2, status: otherStatus },
    { pitchId: 'samePitch', startsAt: 2, status: sameStatus },
  ];
  const slot = findReplaySlot(slots, { startsAt: 2, pitchId: 'samePitch' });
  expect(slot?.pitchId).toBe(expectedPitchId);
});
