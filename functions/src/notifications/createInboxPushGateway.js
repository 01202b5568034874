import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import { parseSnapshot } from '../core/documents.js';
import { runTransaction } from '../core/runTransaction.js';
import { getChatNotificationId, NOTIFICATION_TYPES } from '../domain/index.js';

function createNotification(payload) {
  return {
    actorId: null,
    matchId: null,
    ...payload,
    ...(payload.startsAt && { startsAt: new Date(payload.startsAt) }),
    ...(payload.sentAt && { sentAt: new Date(payload.sentAt) }),
    createdAt: FieldValue.serverTimestamp(),
    readAt: null,
  };
}

/** Replaces the match's one chat notification, unless it already covers `payload.sentAt`. */
function writeChatNotification(profileReference, payload) {
  const reference = profileReference
    .collection('notifications')
    .doc(getChatNotificationId(payload.matchId));
  return runTransaction(getFirestore(), async transaction => {
    const [profile, current] = await transaction.getAll(profileReference, reference);
    const isCovered = current.exists && parseSnapshot(current).sentAt >= payload.sentAt;
    // A deleted account stays in the `joinedIds` of its past matches.
    if (profile.exists && !isCovered) {
      transaction.set(reference, createNotification(payload));
    }
  });
}

/** The production `PushGateway`: writes to the recipient's `notifications`, which the app listens to. */
export function createInboxPushGateway() {
  return {
    async send(userId, payload) {
      const profileReference = getFirestore().doc(`profiles/${userId}`);
      if (payload.type === NOTIFICATION_TYPES.chatMessage) {
        await writeChatNotification(profileReference, payload);
      } else {
        await profileReference.collection('notifications').add(createNotification(payload));
      }
    },
  };
}
