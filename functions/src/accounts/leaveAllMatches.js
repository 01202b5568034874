import { computeResultsIfDue } from '../awards/computeResultsIfDue.js';
import { withdrawPlayer } from '../matches/withdrawPlayer.js';

async function findMatchIds({ db, userId }, state) {
  const { docs } = await db
    .collection('matches')
    .where('memberIds', 'array-contains', userId)
    .where('state', '==', state)
    .select()
    .get();
  return docs.map(match => match.id);
}

/** Withdraws the caller from upcoming matches, and ends each vote that waited only for them. */
export async function leaveAllMatches(context) {
  for (const matchId of await findMatchIds(context, 'upcoming')) {
    await withdrawPlayer(context, { matchId, userId: context.userId });
  }
  for (const matchId of await findMatchIds(context, 'played')) {
    await computeResultsIfDue(context, matchId);
  }
}
