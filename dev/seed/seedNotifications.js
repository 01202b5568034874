import { getFirestore } from 'firebase-admin/firestore';
import { createMatchPushes } from '../../functions/src/core/pushes.js';
import {
  getAutomaticPlayedTime,
  getClosingTime,
  HOUR_MS,
  NOTIFICATION_TYPES,
} from '../../functions/src/domain/index.js';

function getNotifications(matchById, now) {
  const { next, invitation, full, results, 'open-vote': openVote } = matchById;
  const unreadNotifications = [
    {
      type: NOTIFICATION_TYPES.invitation,
      match: invitation,
      actorId: 'ines',
      time: now - HOUR_MS / 2,
    },
    { type: NOTIFICATION_TYPES.friendRequest, actorId: 'valentina', time: now - 2 * HOUR_MS },
  ];
  const readNotifications = [
    {
      type: NOTIFICATION_TYPES.playerJoined,
      match: next,
      actorId: 'soren',
      time: now - 3 * HOUR_MS,
    },
    {
      type: NOTIFICATION_TYPES.votingOpened,
      match: openVote,
      time: getAutomaticPlayedTime(openVote),
    },
    {
      type: NOTIFICATION_TYPES.freeGameEarned,
      match: openVote,
      time: getAutomaticPlayedTime(openVote),
    },
    { type: NOTIFICATION_TYPES.invitation, match: full, actorId: 'tom', time: now - 30 * HOUR_MS },
    { type: NOTIFICATION_TYPES.resultsReady, match: results, time: getClosingTime(results) },
  ];
  return [
    ...unreadNotifications,
    ...readNotifications.map(fields => ({ ...fields, isRead: true })),
  ];
}

function getPayload({ type, match, actorId }) {
  if (!match) {
    return { type, actorId, matchId: null };
  }
  const [{ payload }] = createMatchPushes(['sam'], {
    type,
    match,
    actorId,
  });
  return { ...payload, startsAt: new Date(payload.startsAt) };
}

/** Fills Sam's inbox. The real gateway is not used, because it dates every notification now. */
export async function seedNotifications(matchById, now) {
  const db = getFirestore();
  const batch = db.batch();
  for (const notification of getNotifications(matchById, now)) {
    const createdAt = new Date(notification.time);
    batch.set(db.collection('profiles/sam/notifications').doc(), {
      ...getPayload(notification),
      createdAt,
      readAt: notification.isRead ? createdAt : null,
    });
  }
  await batch.commit();
}
