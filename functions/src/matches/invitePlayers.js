import { createCallable } from '../core/createCallable.js';
import {
  assertIsJoined,
  assertRosterOpen,
  DomainError,
  invitePlayersSchema,
} from '../domain/index.js';
import { getFriendshipReference } from '../friends/friendshipDocuments.js';
import { findBlockedIds } from '../moderation/findBlockedIds.js';
import { addInvitations } from './addInvitations.js';
import { runMatchTransaction } from './runMatchTransaction.js';

async function getRelationships({ db, transaction }, inviterId, userIds) {
  const getDocuments = getReference => transaction.getAll(...userIds.map(getReference));
  const [friendships, communityLinks, revocations, blockedIds] = await Promise.all([
    getDocuments(userId => getFriendshipReference(db, inviterId, userId)),
    getDocuments(userId => db.doc(`communityLinks/${inviterId}_${userId}`)),
    getDocuments(userId => db.doc(`revokedAccounts/${userId}`)),
    findBlockedIds({ db, transaction }, inviterId, userIds),
  ]);
  return userIds.map((userId, index) => ({
    userId,
    isSkipped: userId === inviterId || revocations[index].exists,
    isBlocked: blockedIds.includes(userId),
    isConnected: friendships[index].get('status') === 'accepted' || communityLinks[index].exists,
  }));
}

/** A block is applied last and with no error, so that the answer does not reveal it. */
async function getInvitableIds(scope, inviterId, userIds) {
  const relationships = await getRelationships(scope, inviterId, userIds);
  const candidates = relationships.filter(({ isSkipped }) => !isSkipped);
  const unconnected = candidates.find(({ isConnected }) => !isConnected);
  if (unconnected) {
    throw new DomainError(
      'permission-denied',
      `userId ${unconnected.userId} is neither a friend nor a community member of ${inviterId}`,
      { variant: 'not-connected' },
    );
  }
  return candidates.filter(({ isBlocked }) => !isBlocked).map(({ userId }) => userId);
}

function invitePlayers(context, { matchId, userIds }) {
  const inviterId = context.userId;
  return runMatchTransaction(context, matchId, async (scope, { match, now }) => {
    assertIsJoined(match, inviterId);
    assertRosterOpen(match, now);

    const { removedIds, pushes } = await addInvitations(scope, {
      match,
      inviterId,
      userIds: await getInvitableIds(scope, inviterId, userIds),
      canInviteRemoved: inviterId === match.organiserId,
      now,
    });
    if (removedIds.length > 0) {
      throw new DomainError('permission-denied', `userIds ${removedIds} have status removed`, {
        variant: 'player-removed',
      });
    }
    return pushes;
  });
}

export function createInvitePlayers(dependencies) {
  return createCallable(dependencies, { schema: invitePlayersSchema, handler: invitePlayers });
}
