import { NOTIFICATION_TYPES as TYPES } from '@five-side/functions/domain';

function getTabRoute(screen) {
  return { name: 'Tabs', params: { screen } };
}

/** Returns the route of the subject of a notification or a reminder. */
export function getNotificationRoute({ type, matchId }) {
  switch (type) {
    case TYPES.friendRequest:
    case TYPES.friendAdded:
      return getTabRoute('Friends');
    case TYPES.freeGameEarned:
      return getTabRoute('Loyalty');
    // The player can no longer read the match.
    case TYPES.playerRemoved:
      return getTabRoute('Home');
    case TYPES.chatMessage:
      return { name: 'MatchDetail', params: { matchId, tab: 'chat' } };
    case TYPES.votingOpened:
      return { name: 'AwardsVote', params: { matchId } };
    case TYPES.resultsReady:
      return { name: 'Results', params: { matchId } };
    default:
      return matchId ? { name: 'MatchDetail', params: { matchId } } : getTabRoute('Home');
  }
}
