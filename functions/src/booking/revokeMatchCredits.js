import { FieldValue } from 'firebase-admin/firestore';
import { getSnapshots } from '../core/documents.js';
import { getWonAwards } from '../domain/index.js';
import { getPointsByUserId, writeLedgerEntry } from '../loyalty/loyaltyLedger.js';

async function getExistingSnapshots(scope, paths) {
  return (await getSnapshots(scope, paths)).filter(snapshot => snapshot.exists);
}

function getCommunityLinkPaths(userIds) {
  return userIds.flatMap(ownerId =>
    userIds.filter(id => id !== ownerId).map(memberId => `communityLinks/${ownerId}_${memberId}`),
  );
}

function revokePoints(scope, { entry, previousPoints, now }) {
  const { userId, complexId, matchId, delta } = entry.data();
  const revokedPoints = Math.min(delta, previousPoints);
  if (revokedPoints > 0) {
    const reversal = { userId, complexId, matchId, reason: 'noShow', delta: -revokedPoints };
    writeLedgerEntry(scope, { ...reversal, previousPoints, now });
  }
}

function revokeProfileCounts({ transaction }, { profile, match }) {
  const awardFields = getWonAwards(match, profile.id).map(award => `awardCounts.${award}`);
  const decrements = ['playedMatchCount', ...awardFields]
    .filter(field => profile.get(field) > 0)
    .map(field => [field, FieldValue.increment(-1)]);
  if (decrements.length > 0) {
    transaction.update(profile.ref, Object.fromEntries(decrements));
  }
}

function revokeCommunityLink({ transaction }, link) {
  if (link.get('matchesTogether') > 1) {
    transaction.update(link.ref, { matchesTogether: FieldValue.increment(-1) });
  } else {
    transaction.delete(link.ref);
  }
}

/**
 * Takes back what a played match credited to `userIds`, never below zero: points, profile counts
 * and community links. It reads, then writes. `scope` is `{ db, transaction }`.
 */
export async function revokeMatchCredits(scope, { match, userIds, now }) {
  const { complexId } = match;
  const entryPaths = userIds.map(userId => `loyaltyLedger/${match.id}_${userId}_match`);
  const profilePaths = userIds.map(userId => `profiles/${userId}`);
  const [pointsByUserId, entries, profiles, links] = await Promise.all([
    getPointsByUserId(scope, { userIds, complexId }),
    getExistingSnapshots(scope, entryPaths),
    getExistingSnapshots(scope, profilePaths),
    getExistingSnapshots(scope, getCommunityLinkPaths(userIds)),
  ]);

  for (const entry of entries) {
    revokePoints(scope, { entry, previousPoints: pointsByUserId[entry.get('userId')], now });
  }
  profiles.forEach(profile => revokeProfileCounts(scope, { profile, match }));
  links.forEach(link => revokeCommunityLink(scope, link));
}
