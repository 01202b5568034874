/** Values of a notification's `type` field. */
export const NOTIFICATION_TYPES = {
  friendRequest: 'friendRequest',
  friendAdded: 'friendAdded',
  invitation: 'invitation',
  invitationReminder: 'invitationReminder',
  playerJoined: 'playerJoined',
  playerLeft: 'playerLeft',
  playerRemoved: 'playerRemoved',
  waitlistPromoted: 'waitlistPromoted',
  organiserChanged: 'organiserChanged',
  matchCancelled: 'matchCancelled',
  chatMessage: 'chatMessage',
  votingOpened: 'votingOpened',
  resultsReady: 'resultsReady',
  freeGameEarned: 'freeGameEarned',
};
