import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getSearchTokens } from '../../functions/src/domain/index.js';
import { createId } from './createId.js';

/** Creates a Google-linked Auth user and, unless `hasProfile` is false, a profile with `fields`. */
export async function createTestUser({
  id = createId(),
  displayName = 'Test Player',
  email = `${id}@example.com`,
  hasProfile = true,
  ...fields
} = {}) {
  const providerData = [{ providerId: 'google.com', uid: id, email, displayName }];
  await getAuth().importUsers([{ uid: id, email, emailVerified: true, displayName, providerData }]);
  if (hasProfile) {
    await getFirestore()
      .doc(`profiles/${id}`)
      .set({
        id,
        displayName,
        searchTokens: getSearchTokens(displayName),
        photoUrl: null,
        role: 'player',
        playedMatchCount: 0,
        awardCounts: { butcher: 0, boss: 0, wall: 0 },
        createdAt: new Date(),
        ...fields,
      });
  }
  return { id, displayName, email };
}

export function createTestUsers(count) {
  return Promise.all(
    Array.from({ length: count }, (_, index) =>
      createTestUser({ displayName: `Player ${index + 1}` }),
    ),
  );
}

export async function seedFriendship(requester, addressee, { status = 'accepted' } = {}) {
  const memberIds = [requester.id, addressee.id].sort();
  const id = memberIds.join('_');
  await getFirestore().doc(`friendships/${id}`).set({
    id,
    requesterId: requester.id,
    addresseeId: addressee.id,
    memberIds,
    status,
    createdAt: new Date(),
  });
}

/** Links the two players in both directions. */
export async function seedCommunityLink(first, second, { matchesTogether = 1 } = {}) {
  const writeLink = (ownerId, memberId) =>
    getFirestore()
      .doc(`communityLinks/${ownerId}_${memberId}`)
      .set({ ownerId, memberId, matchesTogether, lastPlayedAt: new Date() });
  await Promise.all([writeLink(first.id, second.id), writeLink(second.id, first.id)]);
}

export async function seedBlock(owner, blocked) {
  await getFirestore()
    .doc(`blocks/${owner.id}_${blocked.id}`)
    .set({ ownerId: owner.id, blockedId: blocked.id, createdAt: new Date() });
}
