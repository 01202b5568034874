import { canInviteByCode, getRemainingCapacity } from '../domain/index.js';

const MATCH_SUMMARY_FIELDS = [
  'id',
  'title',
  'complexName',
  'pitchName',
  'startsAt',
  'endsAt',
  'timezone',
  'price',
  'currency',
  'usedFreeGame',
  'maxPlayers',
];

function summarizeMatch(match) {
  return {
    ...Object.fromEntries(MATCH_SUMMARY_FIELDS.map(field => [field, match[field]])),
    remainingCapacity: getRemainingCapacity(match),
  };
}

/** Returns all that the holder of a code may see. `match` is null when the code opens no match. */
export function summarizeAppInvite({ invite, inviter, match, participation }) {
  const canInvite = canInviteByCode({ invite, match, participation });
  return {
    code: invite.id,
    inviter: { id: inviter.id, displayName: inviter.displayName, photoUrl: inviter.photoUrl },
    match: canInvite ? summarizeMatch(match) : null,
    isMatchUnavailable: Boolean(match) && !canInvite,
  };
}
