import { HOUR_MS, LIMITS } from '@five-side/functions/domain';
import { collection, doc, orderBy, query, where } from 'firebase/firestore';
import { defineCallable } from '../../services/defineCallable';

export const respondToInvitation = defineCallable('respondToInvitation');
export const joinWaitlist = defineCallable('joinWaitlist');
export const leaveMatch = defineCallable('leaveMatch');
export const removePlayer = defineCallable('removePlayer');
export const transferOrganiser = defineCallable('transferOrganiser');
export const updateMatch = defineCallable('updateMatch');
export const remindInvitees = defineCallable('remindInvitees');
export const swapTeamPlayers = defineCallable('swapTeamPlayers');
export const recordScore = defineCallable('recordScore');

const callInvitePlayers = defineCallable('invitePlayers');
const callDrawTeams = defineCallable('drawTeams');

/** Takes any number of `userIds`. The batches run in sequence, as they write the same match. */
export async function invitePlayers(firebase, { matchId, userIds }) {
  for (let start = 0; start < userIds.length; start += LIMITS.maxUserIdsPerCall) {
    const batchIds = userIds.slice(start, start + LIMITS.maxUserIdsPerCall);
    await callInvitePlayers(firebase, { matchId, userIds: batchIds });
  }
}

export function drawTeams(firebase, { matchId }) {
  const drawId = doc(collection(firebase.firestore, 'matches')).id;
  return callDrawTeams(firebase, { matchId, drawId });
}

/** Includes matches in progress, which stay upcoming for up to an hour after they end. */
export function getUpcomingMatchesQuery(userId) {
  return {
    key: `upcomingMatches/${userId}`,
    createQuery: firestore =>
      query(
        collection(firestore, 'matches'),
        where('memberIds', 'array-contains', userId),
        where('endsAt', '>=', new Date(Date.now() - HOUR_MS)),
        orderBy('endsAt'),
      ),
  };
}

/** The other statuses are on the match itself. */
export function getFormerParticipationsQuery(matchId) {
  return {
    key: `formerParticipations/${matchId}`,
    createQuery: firestore =>
      query(
        collection(firestore, 'participations'),
        where('matchId', '==', matchId),
        where('status', 'in', ['declined', 'removed']),
      ),
  };
}
