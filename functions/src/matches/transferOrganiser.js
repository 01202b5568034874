import { createCallable } from '../core/createCallable.js';
import {
  assertIsOrganiser,
  assertRosterOpen,
  createInvalidInputError,
  matchPlayerSchema,
} from '../domain/index.js';
import { runMatchTransaction } from './runMatchTransaction.js';
import { writeHandover } from './writeHandover.js';

function transferOrganiser(context, { matchId, userId }) {
  return runMatchTransaction(context, matchId, (scope, { match, now }) => {
    const isRepeat = match.organiserId === userId && match.previousOrganiserId === context.userId;
    if (isRepeat) {
      return [];
    }
    assertIsOrganiser(match, context.userId);
    assertRosterOpen(match, now);
    if (userId === match.organiserId || !match.joinedIds.includes(userId)) {
      throw createInvalidInputError('userId', 'Choose another player who has joined the match.');
    }
    return writeHandover(scope, { match, organiserId: userId, now });
  });
}

export function createTransferOrganiser(dependencies) {
  return createCallable(dependencies, { schema: matchPlayerSchema, handler: transferOrganiser });
}
