import { createMatchPushes } from '../core/pushes.js';
import { NOTIFICATION_TYPES } from '../domain/index.js';
import { writeRoster } from './writeRoster.js';

/** Makes `organiserId` the organiser of the match and its booking. Returns the pushes. */
export function writeHandover(scope, { match, organiserId, statusByUserId, now }) {
  const actorId = match.organiserId;
  scope.transaction.update(scope.db.doc(`bookings/${match.id}`), { organiserId });
  const matchFields = { organiserId, previousOrganiserId: actorId };
  return [
    ...writeRoster(scope, { match, actorId, statusByUserId, matchFields, now }),
    ...createMatchPushes([organiserId], {
      type: NOTIFICATION_TYPES.organiserChanged,
      match,
      actorId,
    }),
  ];
}
