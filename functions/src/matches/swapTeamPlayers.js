import { createCallable } from '../core/createCallable.js';
import {
  assertCanEditTeams,
  createInvalidInputError,
  isInTeams,
  swapPlayers,
  swapTeamPlayersSchema,
} from '../domain/index.js';
import { runOrganiserTransaction } from './runOrganiserTransaction.js';

/** The arguments name each player's current team, so a retried call does not swap them back. */
function swapTeamPlayers(context, { matchId, homePlayerId, awayPlayerId }) {
  return runOrganiserTransaction(context, matchId, ({ db, transaction }, { match }) => {
    assertCanEditTeams(match);
    const teams = match.teams ?? { home: [], away: [] };
    if (isInTeams(teams, { homePlayerId: awayPlayerId, awayPlayerId: homePlayerId })) {
      return;
    }
    if (!isInTeams(teams, { homePlayerId, awayPlayerId })) {
      throw createInvalidInputError('homePlayerId', 'Choose one player from each team.');
    }
    transaction.update(db.doc(`matches/${matchId}`), {
      teams: swapPlayers(teams, { homePlayerId, awayPlayerId }),
    });
  });
}

export function createSwapTeamPlayers(dependencies) {
  return createCallable(dependencies, { schema: swapTeamPlayersSchema, handler: swapTeamPlayers });
}
