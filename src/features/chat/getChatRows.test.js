import { getChatRows } from './getChatRows';

function createMessage(clientId, senderId, time) {
  return { clientId, senderId, body: clientId, sentAt: time && Date.parse(`2027-02-09T${time}Z`) };
}

function createOutboxMessage(clientId) {
  return { clientId, senderId: 'sam', body: clientId, status: 'pending' };
}

/** Takes and returns messages oldest first. */
function getRows(messages, { outboxMessages = [], blockedIds = [], today = '2027-02-10' } = {}) {
  return getChatRows({
    messages: [...messages].reverse(),
    outboxMessages,
    blockedIds,
    timezone: 'Europe/Paris',
    today,
  }).reverse();
}

it('groups messages of one sender that are at most 5 minutes apart', () => {
  const rows = getRows([
    createMessage('a', 'ines', '10:00'),
    createMessage('b', 'ines', '10:05'),
    createMessage('c', 'ines', '10:11'),
    createMessage('d', 'theo', '10:11'),
  ]);
  expect(rows.map(row => [row.isRunStart, row.isRunEnd])).toEqual([
    [true, false],
    [false, true],
    [true, true],
    [true, true],
  ]);
});

it('repeats the time within a run only when it changes', () => {
  const rows = getRows([
    createMessage('a', 'ines', '10:00:00'),
    createMessage('b', 'ines', '10:00:59'),
    createMessage('c', 'ines', '10:01:00'),
  ]);
  expect(rows.map(row => row.hasCaption)).toEqual([true, false, true]);
});

it("starts a new day and run at midnight in the complex's time zone", () => {
  const rows = getRows([createMessage('a', 'ines', '22:59'), createMessage('b', 'ines', '23:00')]);
  expect(rows).toMatchObject([
    { dayLabel: 'Yesterday', time: '23:59' },
    { dayLabel: 'Today', time: '00:00', isRunStart: true },
  ]);
});

it('lists a local message whose sentAt is null last, as pending, with no time', () => {
  const rows = getRows([createMessage('a', 'sam', null), createMessage('b', 'ines', '10:00')], {
    outboxMessages: [createOutboxMessage('a')],
  });
  expect(rows).toMatchObject([{ clientId: 'b' }, { clientId: 'a', status: 'pending', time: null }]);
});

it('lists a message once, as sent, while the outbox still holds it', () => {
  const rows = getRows([createMessage('a', 'sam', '10:00')], {
    outboxMessages: [createOutboxMessage('a')],
  });
  expect(rows).toMatchObject([{ clientId: 'a', status: 'sent' }]);
});

it('hides a blocked sender and keeps the day separator', () => {
  const rows = getRows([createMessage('a', 'theo', '10:00'), createMessage('b', 'ines', '10:01')], {
    blockedIds: ['theo'],
  });
  expect(rows).toMatchObject([{ clientId: 'b', dayLabel: 'Yesterday' }]);
});

it.each([
  ['2027-12-31', 'Tue 9 Feb'],
  ['2028-01-01', '9 Feb 2027'],
])('on %s, labels an older day "%s"', (today, dayLabel) => {
  expect(getRows([createMessage('a', 'ines', '10:00')], { today })).toMatchObject([{ dayLabel }]);
});
