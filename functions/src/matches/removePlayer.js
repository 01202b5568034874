import { createCallable } from '../core/createCallable.js';
import { createMatchPushes } from '../core/pushes.js';
import {
  assertRosterOpen,
  createInvalidInputError,
  DomainError,
  getRosterStatus,
  matchPlayerSchema,
  NOTIFICATION_TYPES,
} from '../domain/index.js';
import { getParticipationStatus } from './participations.js';
import { runOrganiserTransaction } from './runOrganiserTransaction.js';
import { writeRoster } from './writeRoster.js';

function removePlayer(context, { matchId, userId }) {
  const actorId = context.userId;
  return runOrganiserTransaction(context, matchId, async (scope, { match, now }) => {
    assertRosterOpen(match, now);
    if (userId === actorId) {
      throw createInvalidInputError('userId', 'Hand the match over or cancel it instead.');
    }
    const isMember = getRosterStatus(match, userId) !== null;
    const status = await getParticipationStatus(scope, matchId, userId);
    if (!status) {
      throw new DomainError('not-found', `userId ${userId} has no participation`);
    }
    if (status === 'removed') {
      return [];
    }
    const type = NOTIFICATION_TYPES.playerRemoved;
    return [
      ...writeRoster(scope, { match, actorId, statusByUserId: { [userId]: 'removed' }, now }),
      ...createMatchPushes(isMember ? [userId] : [], { type, match, actorId }),
    ];
  });
}

export function createRemovePlayer(dependencies) {
  return createCallable(dependencies, { schema: matchPlayerSchema, handler: removePlayer });
}
