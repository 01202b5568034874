import * as logger from 'firebase-functions/logger';

/** Returns one push per recipient, except the actor, who knows what they did. */
export function createPushes(recipientIds, payload) {
  return recipientIds
    .filter(userId => userId !== payload.actorId)
    .map(userId => ({ userId, payload }));
}

/** The payload describes the match, because its recipient may have lost access to the document. */
export function createMatchPushes(recipientIds, { type, match, actorId = null }) {
  const { id: matchId, complexId, complexName, startsAt, timezone } = match;
  return createPushes(recipientIds, {
    type,
    actorId,
    matchId,
    complexId,
    complexName,
    startsAt,
    timezone,
  });
}

/** Call after the transaction commits. A failed push is logged and never fails the action. */
export async function sendPushes({ pushGateway }, pushes) {
  await Promise.all(
    pushes.map(async ({ userId, payload }) => {
      try {
        await pushGateway.send(userId, payload);
      } catch (error) {
        logger.error(`pushGateway.send failed for userId ${userId}, type ${payload.type}`, error);
      }
    }),
  );
}
