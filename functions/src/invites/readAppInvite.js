import { getActiveProfileOrNull } from '../accounts/getActiveProfileOrNull.js';
import { parseSnapshot } from '../core/documents.js';

/** Returns `{ invite, inviter, match }`, or null when `code` or its inviter does not exist. */
export async function readAppInvite({ db, transaction }, code) {
  const invite = parseSnapshot(await transaction.get(db.doc(`appInvites/${code}`)));
  if (!invite) {
    return null;
  }
  const [inviter, match] = await Promise.all([
    getActiveProfileOrNull({ db, transaction }, invite.inviterId),
    invite.matchId
      ? transaction.get(db.doc(`matches/${invite.matchId}`)).then(parseSnapshot)
      : null,
  ]);
  return inviter && { invite, inviter, match };
}
