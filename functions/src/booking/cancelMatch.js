import { createCallable } from '../core/createCallable.js';
import {
  cancelMatchSchema,
  canManagerCancel,
  canOrganiserCancel,
  createInvalidInputError,
  DomainError,
} from '../domain/index.js';
import { applyCancellation } from './applyCancellation.js';

function assertCanCancel({ match, profile, cancellationReason, now }) {
  const isOrganiser = match.organiserId === profile.id;
  const isManager = match.managerId === profile.id && profile.role === 'manager';
  if (!isOrganiser && !isManager) {
    throw new DomainError('permission-denied', `${profile.id} is not organiserId or managerId`);
  }
  if (match.state === 'cancelled' || (isOrganiser && canOrganiserCancel(match, now))) {
    return;
  }
  if (!isManager || !canManagerCancel(match, now)) {
    throw new DomainError(
      'cancellation-closed',
      `now (${now}) is past the deadline for state ${match.state} and startsAt ${match.startsAt}`,
      isManager ? { variant: 'match-played' } : {},
    );
  }
  if (!cancellationReason) {
    throw createInvalidInputError('cancellationReason', 'Give the players a reason.');
  }
}

export function createCancelMatch(dependencies) {
  return createCallable(dependencies, {
    schema: cancelMatchSchema,
    handler: (context, { matchId, cancellationReason }) =>
      applyCancellation(context, {
        matchId,
        actorId: context.userId,
        cancellationReason,
        assertAllowed: (match, now) =>
          assertCanCancel({ match, profile: context.profile, cancellationReason, now }),
      }),
  });
}
