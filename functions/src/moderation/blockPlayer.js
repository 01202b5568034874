import { parseRequiredSnapshot } from '../core/documents.js';
import { runTransaction } from '../core/runTransaction.js';
import { createInvalidInputError } from '../domain/index.js';
import { getFriendshipReference } from '../friends/friendshipDocuments.js';

export async function blockPlayer({ db, clock, userId }, { userId: blockedId }) {
  if (blockedId === userId) {
    throw createInvalidInputError('userId', "You can't block yourself.");
  }
  await runTransaction(db, async transaction => {
    const [block, profile] = await transaction.getAll(
      db.doc(`blocks/${userId}_${blockedId}`),
      db.doc(`profiles/${blockedId}`),
    );
    parseRequiredSnapshot(profile);
    if (!block.exists) {
      transaction.create(block.ref, {
        ownerId: userId,
        blockedId,
        createdAt: new Date(clock.now()),
      });
      transaction.delete(getFriendshipReference(db, userId, blockedId));
    }
  });
}
