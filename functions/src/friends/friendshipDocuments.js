import { createPushes } from '../core/pushes.js';
import { NOTIFICATION_TYPES } from '../domain/index.js';

export function getFriendshipReference(db, firstId, secondId) {
  return db.doc(`friendships/${[firstId, secondId].sort().join('_')}`);
}

export function createFriendship({ db, transaction }, { requesterId, addresseeId, status, now }) {
  const reference = getFriendshipReference(db, requesterId, addresseeId);
  transaction.create(reference, {
    id: reference.id,
    requesterId,
    addresseeId,
    memberIds: [requesterId, addresseeId].sort(),
    status,
    createdAt: new Date(now),
  });
}

/**
 * Makes `userId` and `otherId` friends, and returns the pushes for `otherId`.
 * `friendship` is their current document, or null.
 */
export function acceptFriendship({ db, transaction }, { friendship, userId, otherId, now }) {
  if (friendship?.status === 'accepted') {
    return [];
  }
  if (friendship) {
    transaction.update(getFriendshipReference(db, userId, otherId), { status: 'accepted' });
  } else {
    createFriendship(
      { db, transaction },
      { requesterId: otherId, addresseeId: userId, status: 'accepted', now },
    );
  }
  return createPushes([otherId], { type: NOTIFICATION_TYPES.friendAdded, actorId: userId });
}
