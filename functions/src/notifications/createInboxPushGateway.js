import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import { NOTIFICATION_TYPES } from '../domain/index.js';

/** The production `PushGateway`: writes to the recipient's `notifications`, which the app listens to. */
export function createInboxPushGateway() {
  return {
    async send(userId, payload) {
      const inbox = getFirestore().collection(`profiles/${userId}/notifications`);
      const reference =
        payload.type === NOTIFICATION_TYPES.chatMessage
          ? inbox.doc(`chat_${payload.matchId}`)
          : inbox.doc();
      await reference.set({
        actorId: null,
        matchId: null,
        ...payload,
        ...(payload.startsAt && { startsAt: new Date(payload.startsAt) }),
        createdAt: FieldValue.serverTimestamp(),
        readAt: null,
      });
    },
  };
}
