import { getAppInviteExpiry } from '../../functions/src/domain/index.js';
import { seedAppInvite } from '../factories/appInvites.js';

/** Writes a code that befriends Sam, and one from Inés that also invites to her match. */
export async function seedAppInvites(matchById, now) {
  const invites = [
    { code: 'K7RM4TQX', inviter: { id: 'sam' } },
    { code: 'B3WD9HNE', inviter: { id: 'ines' }, match: matchById.invitation },
  ];
  await Promise.all(
    invites.map(invite =>
      seedAppInvite({ ...invite, expiresAt: new Date(getAppInviteExpiry(invite.match, now)) }),
    ),
  );
}
