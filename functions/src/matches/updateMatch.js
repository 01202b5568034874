import { createCallable } from '../core/createCallable.js';
import {
  assertRosterOpen,
  createInvalidInputError,
  getMinimumCapacity,
  updateMatchSchema,
} from '../domain/index.js';
import { runOrganiserTransaction } from './runOrganiserTransaction.js';
import { writeRoster } from './writeRoster.js';

function updateMatch(context, input) {
  return runOrganiserTransaction(context, input.matchId, (scope, { match, now }) => {
    assertRosterOpen(match, now);
    const { title = match.title, maxPlayers = match.maxPlayers } = input;
    if (maxPlayers < getMinimumCapacity(match)) {
      throw createInvalidInputError(
        'maxPlayers',
        `${match.joinedIds.length} players have already joined. Remove a player first.`,
      );
    }
    const matchFields = { title: title || null, maxPlayers };
    return writeRoster(scope, { match, actorId: context.userId, matchFields, now });
  });
}

export function createUpdateMatch(dependencies) {
  return createCallable(dependencies, { schema: updateMatchSchema, handler: updateMatch });
}
