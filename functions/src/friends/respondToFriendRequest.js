import { parseSnapshot } from '../core/documents.js';
import { sendPushes } from '../core/pushes.js';
import { runTransaction } from '../core/runTransaction.js';
import { DomainError, getFriendshipStatus } from '../domain/index.js';
import { acceptFriendship, getFriendshipReference } from './friendshipDocuments.js';

export async function respondToFriendRequest(context, { userId: otherId, isAccepted }) {
  const { db, userId } = context;
  const reference = getFriendshipReference(db, userId, otherId);
  const pushes = await runTransaction(db, async transaction => {
    const friendship = parseSnapshot(await transaction.get(reference));
    const status = getFriendshipStatus(friendship, userId);
    if (status === 'outgoing') {
      throw new DomainError('permission-denied', `the caller is the requester of ${reference.id}`);
    }
    if (!isAccepted) {
      if (status === 'incoming') {
        transaction.delete(reference);
      }
      return [];
    }
    if (status === 'none') {
      throw new DomainError('not-found', `${reference.path} does not exist`, {
        variant: 'friend-request',
      });
    }
    return acceptFriendship({ db, transaction }, { friendship, userId, otherId });
  });
  await sendPushes(context, pushes);
}
