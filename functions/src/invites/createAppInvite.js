import { randomInt } from 'node:crypto';
import { parseRequiredSnapshot, parseSnapshot } from '../core/documents.js';
import { getFunctionUrl } from '../core/getFunctionUrl.js';
import { runTransaction } from '../core/runTransaction.js';
import {
  assertIsJoined,
  assertRosterOpen,
  findUsableAppInvite,
  getAppInviteExpiry,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
} from '../domain/index.js';

function generateInviteCode() {
  return Array.from(
    { length: INVITE_CODE_LENGTH },
    () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)],
  ).join('');
}

async function getOrCreateCode({ db, transaction }, { inviterId, matchId, now }) {
  const ownInvites = db
    .collection('appInvites')
    .where('inviterId', '==', inviterId)
    .where('matchId', '==', matchId);
  const [invites, match] = await Promise.all([
    transaction.get(ownInvites),
    matchId && transaction.get(db.doc(`matches/${matchId}`)).then(parseRequiredSnapshot),
  ]);
  if (match) {
    assertIsJoined(match, inviterId);
    assertRosterOpen(match, now);
  }
  const usableInvite = findUsableAppInvite(invites.docs.map(parseSnapshot), now);
  if (usableInvite) {
    return usableInvite.code;
  }
  const code = generateInviteCode();
  transaction.create(db.doc(`appInvites/${code}`), {
    code,
    inviterId,
    matchId,
    acceptedById: null,
    acceptedIds: [],
    createdAt: new Date(now),
    expiresAt: new Date(getAppInviteExpiry(match, now)),
  });
  return code;
}

export async function createAppInvite({ db, clock, userId }, { matchId = null }) {
  const code = await runTransaction(db, transaction =>
    getOrCreateCode({ db, transaction }, { inviterId: userId, matchId, now: clock.now() }),
  );
  return { code, url: `${getFunctionUrl('getInvitePage')}?code=${code}` };
}
