import { formatDateTime, NOTIFICATION_TYPES as TYPES } from '@five-side/functions/domain';

const DETAILS_BY_TYPE = {
  [TYPES.friendRequest]: {
    icon: 'account-plus',
    getTitle: name => `${name} wants to be friends`,
    getBody: () => 'Accept or decline in Friends',
  },
  [TYPES.friendAdded]: {
    icon: 'account-check',
    getTitle: name => `You and ${name} are now friends`,
    getBody: () => 'You can invite each other to matches',
  },
  [TYPES.invitation]: { icon: 'email-outline', getTitle: name => `${name} invited you to a match` },
  [TYPES.invitationReminder]: {
    icon: 'bell-ring-outline',
    getTitle: name => `${name} is waiting for your answer`,
  },
  [TYPES.playerJoined]: { icon: 'account-check', getTitle: name => `${name} joined your match` },
  [TYPES.playerLeft]: { icon: 'account-minus', getTitle: name => `${name} left your match` },
  [TYPES.playerRemoved]: {
    icon: 'account-remove',
    getTitle: name => `${name} removed you from a match`,
  },
  [TYPES.waitlistPromoted]: { icon: 'soccer', getTitle: () => "A place opened up. You're in" },
  [TYPES.organiserChanged]: { icon: 'whistle', getTitle: () => "You're now the organiser" },
  [TYPES.matchCancelled]: { icon: 'calendar-remove', getTitle: () => 'Match cancelled' },
  [TYPES.chatMessage]: { icon: 'chat', getTitle: name => `New message from ${name}` },
  [TYPES.votingOpened]: { icon: 'vote', getTitle: () => 'Vote for the match awards' },
  [TYPES.resultsReady]: { icon: 'trophy', getTitle: () => 'The award results are in' },
  [TYPES.freeGameEarned]: {
    icon: 'gift',
    getTitle: () => "You've earned a free game",
    getBody: ({ complexName }) => `Use it on your next booking at ${complexName}`,
  },
};

// An installed app can be older than the server that wrote the notification.
const UNKNOWN_TYPE_DETAILS = { icon: 'bell-outline', getTitle: () => 'News from Five Side' };

function formatMatch({ startsAt, timezone, complexName }) {
  return startsAt ? `${formatDateTime(startsAt, timezone)} · ${complexName}` : '';
}

/** Returns `{ icon, title, body }`, for both the list and the phone's own notification. */
export function describeNotification(notification, actorName = 'A player') {
  const details = DETAILS_BY_TYPE[notification.type] ?? UNKNOWN_TYPE_DETAILS;
  const { icon, getTitle, getBody = formatMatch } = details;
  return { icon, title: getTitle(actorName), body: getBody(notification) };
}
