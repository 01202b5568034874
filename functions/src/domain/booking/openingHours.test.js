import {
  generateSlotTimes,
  getBookableDates,
  getCurrentBusinessDate,
  getFirstOpenDate,
} from '../index.js';

const timezone = 'Europe/Paris';

function listStartTimes(businessDate, opensAt, closesAt, slotDurationMinutes = 60) {
  return generateSlotTimes({ businessDate, timezone, opensAt, closesAt, slotDurationMinutes }).map(
    ({ startsAt }) => new Date(startsAt).toISOString().slice(5, 16),
  );
}

describe('generateSlotTimes', () => {
  it.each([
    ['2027-03-27', '03-27T17:00'],
    ['2027-03-28', '03-28T16:00'],
  ])('keeps the local opening time on %s, around a clock change', (businessDate, expected) => {
    expect(listStartTimes(businessDate, '18:00', '22:00')[0]).toBe(expected);
  });

  it('continues past midnight when closesAt is before opensAt', () => {
    const startTimes = listStartTimes('2027-02-05', '17:30', '01:00', 90);
    expect(startTimes).toHaveLength(5);
    expect(startTimes.at(-1)).toBe('02-05T22:30');
  });

  it('covers a whole day when closesAt equals opensAt', () => {
    expect(listStartTimes('2027-02-05', '06:00', '06:00')).toHaveLength(24);
  });

  it('drops an incomplete last slot', () => {
    expect(listStartTimes('2027-02-05', '18:00', '20:30')).toHaveLength(2);
  });

  it('moves a skipped opening time forward', () => {
    expect(listStartTimes('2027-03-28', '02:30', '05:00')).toEqual(['03-28T01:30']);
  });

  it('takes the first occurrence of a repeated opening time', () => {
    expect(listStartTimes('2027-10-31', '02:30', '03:30')).toEqual(['10-31T00:30', '10-31T01:30']);
  });

  it('returns no slot when a skipped opening time moves past the closing time', () => {
    expect(listStartTimes('2027-03-28', '02:30', '03:00', 30)).toEqual([]);
  });
});

describe('business dates', () => {
  const complex = {
    timezone,
    slotTemplate: {
      slotDurationMinutes: 90,
      weeklyHours: [{ weekday: 5, opensAt: '17:30', closesAt: '01:00' }],
    },
  };

  it.each([
    ['2027-02-05T23:59Z', '2027-02-05'],
    ['2027-02-06T00:00Z', '2027-02-06'],
    ['2027-02-06T23:30Z', '2027-02-07'],
  ])('at %s the current business date is %s', (now, expected) => {
    expect(getCurrentBusinessDate(complex, Date.parse(now))).toBe(expected);
  });

  it('uses the calendar date for a complex with no slotTemplate', () => {
    expect(getCurrentBusinessDate({ timezone }, Date.parse('2027-02-05T23:30Z'))).toBe(
      '2027-02-06',
    );
  });

  it.each([
    ['2027-02-03T12:00Z', '2027-02-05'],
    ['2027-02-05T22:29Z', '2027-02-05'],
    ['2027-02-05T22:30Z', '2027-02-12'],
  ])('at %s the first date with a future slot is %s', (now, expected) => {
    expect(getFirstOpenDate(complex, Date.parse(now))).toBe(expected);
  });

  it('lists 14 bookable dates from the current business date', () => {
    const dates = getBookableDates(complex, Date.parse('2027-02-05T23:30Z'));
    expect([dates.length, dates[0], dates.at(-1)]).toEqual([14, '2027-02-05', '2027-02-18']);
  });
});
