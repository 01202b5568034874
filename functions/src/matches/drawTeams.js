import { randomInt } from 'node:crypto';
import { createCallable } from '../core/createCallable.js';
import {
  assertCanEditTeams,
  balanceTeams,
  createInvalidInputError,
  drawTeamsSchema,
  MIN_PLAYERS_FOR_TEAMS,
} from '../domain/index.js';
import { runOrganiserTransaction } from './runOrganiserTransaction.js';

function shuffleIds(userIds) {
  const remainingIds = [...userIds];
  return userIds.flatMap(() => remainingIds.splice(randomInt(remainingIds.length), 1));
}

/** `drawId` is the idempotency key: without it, a retried call would draw again. */
function drawTeams(context, { matchId, drawId = null }) {
  return runOrganiserTransaction(context, matchId, ({ db, transaction }, { match }) => {
    assertCanEditTeams(match);
    if (drawId && drawId === match.drawId) {
      return;
    }
    if (match.joinedIds.length < MIN_PLAYERS_FOR_TEAMS) {
      throw createInvalidInputError(
        'matchId',
        `You need at least ${MIN_PLAYERS_FOR_TEAMS} players to draw teams.`,
      );
    }
    const teams = balanceTeams({ home: [], away: [] }, shuffleIds(match.joinedIds));
    transaction.update(db.doc(`matches/${matchId}`), { teams, drawId });
  });
}

export function createDrawTeams(dependencies) {
  return createCallable(dependencies, { schema: drawTeamsSchema, handler: drawTeams });
}
