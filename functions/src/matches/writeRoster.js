import { createMatchPushes } from '../core/pushes.js';
import { getChatNotificationId, getNextRoster, NOTIFICATION_TYPES } from '../domain/index.js';
import { getParticipationReference } from './participations.js';

function subtractIds(userIds, excludedIds) {
  return userIds.filter(userId => !excludedIds.includes(userId));
}

function createOrganiserPushes(match, type, playerIds) {
  return playerIds.flatMap(actorId =>
    createMatchPushes([match.organiserId], { type, match, actorId }),
  );
}

function createRosterPushes(previousMatch, match, { promotedIds, actorId }) {
  const addedIds = subtractIds(match.joinedIds, previousMatch.joinedIds);
  const hasActorLeft = subtractIds(previousMatch.joinedIds, match.joinedIds).includes(actorId);
  return [
    ...createOrganiserPushes(match, NOTIFICATION_TYPES.playerLeft, hasActorLeft ? [actorId] : []),
    ...createOrganiserPushes(match, NOTIFICATION_TYPES.playerJoined, addedIds),
    ...createMatchPushes(subtractIds(promotedIds, [actorId]), {
      type: NOTIFICATION_TYPES.waitlistPromoted,
      match,
    }),
  ];
}

/**
 * The only writer of an upcoming match's roster. It applies `statusByUserId` and `matchFields`,
 * promotes from the waiting list, and keeps the arrays, the teams and the participations in step.
 * `match` must have been read in the same transaction. Returns the pushes for joins, leaves and
 * promotions.
 */
export function writeRoster(
  { db, transaction },
  { match, actorId, statusByUserId = {}, matchFields = {}, now },
) {
  const { fields, promotedIds } = getNextRoster({ ...match, ...matchFields }, statusByUserId, now);
  const nextMatch = { ...match, ...matchFields, ...fields };
  transaction.update(db.doc(`matches/${match.id}`), { ...matchFields, ...fields });

  const promotions = Object.fromEntries(promotedIds.map(userId => [userId, 'joined']));
  for (const [userId, status] of Object.entries({ ...statusByUserId, ...promotions })) {
    transaction.set(getParticipationReference(db, match.id, userId), {
      matchId: match.id,
      userId,
      invitedById: nextMatch.inviterByUserId[userId] ?? null,
      status,
      respondedAt: status === 'invited' ? null : new Date(now),
    });
  }
  // Only opening the chat marks its notification as read, and a former player cannot open it.
  for (const userId of subtractIds(match.joinedIds, nextMatch.joinedIds)) {
    transaction.delete(
      db.doc(`profiles/${userId}/notifications/${getChatNotificationId(match.id)}`),
    );
  }
  return createRosterPushes(match, nextMatch, { promotedIds, actorId });
}
