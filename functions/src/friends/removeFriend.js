import { getFriendshipReference } from './friendshipDocuments.js';

/** Ends a friendship or withdraws a pending request. */
export async function removeFriend({ db, userId }, { userId: otherId }) {
  await getFriendshipReference(db, userId, otherId).delete();
}
