import { FieldValue } from 'firebase-admin/firestore';
import { parseSnapshot } from '../core/documents.js';
import { sendPushes } from '../core/pushes.js';
import { canInviteByCode } from '../domain/index.js';
import { acceptFriendship, getFriendshipReference } from '../friends/friendshipDocuments.js';
import { addInvitations } from '../matches/addInvitations.js';
import { runAppInviteTransaction } from './runAppInviteTransaction.js';

async function writeAcceptance(scope, { userId, invite, match, participation, now }) {
  const { db, transaction } = scope;
  const { inviterId } = invite;
  const friendship = parseSnapshot(
    await transaction.get(getFriendshipReference(db, userId, inviterId)),
  );
  const isInvited = canInviteByCode({ invite, match, participation });
  if (isInvited) {
    // The caller has the invitation on screen, so its push is not sent.
    await addInvitations(scope, { match, inviterId, userIds: [userId], now });
  }
  transaction.update(db.doc(`appInvites/${invite.id}`), {
    acceptedById: invite.acceptedById ?? userId,
    acceptedIds: FieldValue.arrayUnion(userId),
  });
  const pushes = acceptFriendship(scope, { friendship, userId, otherId: inviterId, now });
  return { inviterId, matchId: isInvited ? match.id : null, pushes };
}

export async function acceptAppInvite(context, { code }) {
  const { pushes, ...result } = await runAppInviteTransaction(context, code, (scope, details) =>
    writeAcceptance(scope, { ...details, userId: context.userId }),
  );
  await sendPushes(context, pushes);
  return result;
}
