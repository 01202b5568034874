import { NOTIFICATION_TYPES } from '@five-side/functions/domain';
import { describeNotification } from './describeNotification';

const MATCH_FIELDS = {
  startsAt: Date.parse('2027-02-09T19:00Z'),
  timezone: 'Europe/Paris',
  complexName: 'Canalside Arena',
};

it("names the actor, and the match in the complex's time zone", () => {
  expect(describeNotification({ type: 'invitation', ...MATCH_FIELDS }, 'Ines')).toMatchObject({
    title: 'Ines invited you to a match',
    body: 'Tue 9 Feb, 20:00 · Canalside Arena',
  });
});

it('gives each type, and an unknown type, a distinct title', () => {
  const types = [...Object.values(NOTIFICATION_TYPES), 'unknownType'];
  const titles = types.map(type => describeNotification({ type, ...MATCH_FIELDS }, 'Ines').title);
  expect(new Set(titles).size).toBe(types.length);
});

it('leaves the body empty when the match fields are absent', () => {
  expect(describeNotification({ type: 'invitation' }, 'Ines').body).toBe('');
});
