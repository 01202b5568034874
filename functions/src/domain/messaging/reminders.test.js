import { getPlannedReminders } from './reminders.js';

const MATCH = {
  state: 'upcoming',
  startsAt: Date.parse('2027-03-28T18:00Z'),
  organiserId: 'organiser',
  joinedIds: ['organiser', 'joined'],
  waitlistIds: ['waitlisted'],
  invitedIds: ['invited'],
  maxPlayers: 6,
};
const START_REMINDER = ['matchStart', Date.parse('2027-03-28T15:00Z')];
const DEADLINE_REMINDER = ['cancellationDeadline', Date.parse('2027-03-27T16:00Z')];

function getReminders(userId, { now = Date.parse('2027-03-20T12:00Z'), ...fields } = {}) {
  const reminders = getPlannedReminders({ matches: [{ ...MATCH, ...fields }], userId, now });
  return reminders.map(({ type, time }) => [type, time]);
}

it.each(['joined', 'waitlisted'])('reminds a %s player 3 hours before the start', userId => {
  expect(getReminders(userId)).toEqual([START_REMINDER]);
});

it('plans nothing for an invited player', () => {
  expect(getReminders('invited')).toEqual([]);
});

it('reminds the organiser 2 hours before cancellation closes', () => {
  expect(getReminders('organiser')).toEqual([START_REMINDER, DEADLINE_REMINDER]);
});

it('omits the cancellation reminder when the match is full', () => {
  expect(getReminders('organiser', { maxPlayers: 2 })).toEqual([START_REMINDER]);
});

it('omits a reminder whose time has come', () => {
  expect(getReminders('organiser', { now: DEADLINE_REMINDER[1] })).toEqual([START_REMINDER]);
});

it('plans nothing for a cancelled match', () => {
  expect(getReminders('organiser', { state: 'cancelled' })).toEqual([]);
});
