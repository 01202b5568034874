import { getActiveProfileOrNull } from '../accounts/getActiveProfileOrNull.js';
import { parseSnapshot } from '../core/documents.js';
import { createPushes, sendPushes } from '../core/pushes.js';
import { runTransaction } from '../core/runTransaction.js';
import {
  createInvalidInputError,
  DomainError,
  getFriendshipStatus,
  LIMITS,
  NOTIFICATION_TYPES,
} from '../domain/index.js';
import {
  acceptFriendship,
  createFriendship,
  getFriendshipReference,
} from './friendshipDocuments.js';

async function assertBelowRequestLimit({ db, transaction }, userId) {
  const pendingRequests = db
    .collection('friendships')
    .where('requesterId', '==', userId)
    .where('status', '==', 'pending');
  const { count } = (await transaction.get(pendingRequests.count())).data();
  if (count >= LIMITS.maxPendingFriendRequests) {
    throw new DomainError('rate-limited', `userId ${userId} has ${count} pending friend requests`, {
      variant: 'friend-requests',
    });
  }
}

async function writeRequest({ db, transaction }, { userId, otherId, now }) {
  const [otherProfile, [friendshipSnapshot, ownBlock, otherBlock]] = await Promise.all([
    getActiveProfileOrNull({ db, transaction }, otherId),
    transaction.getAll(
      getFriendshipReference(db, userId, otherId),
      db.doc(`blocks/${userId}_${otherId}`),
      db.doc(`blocks/${otherId}_${userId}`),
    ),
  ]);
  if (!otherProfile) {
    throw new DomainError('not-found', `userId ${otherId} has no active profile`);
  }
  if (ownBlock.exists) {
    throw new DomainError('permission-denied', `the caller blocks userId ${otherId}`, {
      variant: 'player-blocked',
    });
  }

  const friendship = parseSnapshot(friendshipSnapshot);
  if (getFriendshipStatus(friendship, userId) === 'incoming') {
    return acceptFriendship({ db, transaction }, { friendship, userId, otherId, now });
  }
  if (friendship) {
    return [];
  }
  await assertBelowRequestLimit({ db, transaction }, userId);
  // A blocked caller gets the same answers as anyone else, so the request looks declined.
  if (otherBlock.exists) {
    return [];
  }
  createFriendship(
    { db, transaction },
    { requesterId: userId, addresseeId: otherId, status: 'pending', now },
  );
  return createPushes([otherId], { type: NOTIFICATION_TYPES.friendRequest, actorId: userId });
}

export async function sendFriendRequest(context, { userId: otherId }) {
  const { db, clock, userId } = context;
  if (otherId === userId) {
    throw createInvalidInputError('userId', "You can't add yourself as a friend.");
  }
  const pushes = await runTransaction(db, transaction =>
    writeRequest({ db, transaction }, { userId, otherId, now: clock.now() }),
  );
  await sendPushes(context, pushes);
}
