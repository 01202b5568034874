import { describeReminder } from './describeReminder';

function createMatch(startTime) {
  return {
    startsAt: Date.parse(startTime),
    timezone: 'Europe/Paris',
    complexName: 'Canalside Arena',
    pitchName: 'Pitch 2',
  };
}

it.each([
  ['2027-02-09T18:00Z', "Check tonight's 19:00 match"],
  ['2027-02-09T23:30Z', "Check tonight's 00:30 match"],
  ['2027-02-09T09:00Z', "Check today's 10:00 match"],
])('titles the reminder of a match at %s "%s"', (startTime, expectedTitle) => {
  expect(describeReminder({ type: 'matchStart', match: createMatch(startTime) }).title).toBe(
    expectedTitle,
  );
});

it('gives the local cancellation deadline across a clock change', () => {
  const match = createMatch('2027-03-28T18:00Z');
  expect(describeReminder({ type: 'cancellationDeadline', match })).toEqual({
    title: "Check your numbers for Sunday's match",
    body: 'Cancellation at Canalside Arena closes at 19:00.',
  });
});
