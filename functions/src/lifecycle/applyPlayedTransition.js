import { FieldValue } from 'firebase-admin/firestore';
import { parseRequiredSnapshot } from '../core/documents.js';
import { createMatchPushes } from '../core/pushes.js';
import { isVotingOpen, NOTIFICATION_TYPES } from '../domain/index.js';
import { creditMatchPoints } from '../loyalty/creditMatchPoints.js';
import { getParticipationReference } from '../matches/participations.js';
import { findExistingUserIds } from './findExistingUserIds.js';

function creditPlayers({ db, transaction }, match, playerIds) {
  for (const ownerId of playerIds) {
    transaction.update(db.doc(`profiles/${ownerId}`), {
      playedMatchCount: FieldValue.increment(1),
    });
    for (const memberId of playerIds.filter(userId => userId !== ownerId)) {
      transaction.set(
        db.doc(`communityLinks/${ownerId}_${memberId}`),
        {
          ownerId,
          memberId,
          matchesTogether: FieldValue.increment(1),
          lastPlayedAt: new Date(match.startsAt),
        },
        { merge: true },
      );
    }
  }
}

function writePlayedState({ db, transaction }, match, markedPlayedById) {
  transaction.update(db.doc(`matches/${match.id}`), {
    state: 'played',
    markedPlayedById,
    invitedIds: [],
    waitlistIds: [],
    memberIds: match.joinedIds,
  });
  transaction.update(db.doc(`bookings/${match.id}`), { status: 'played' });
  for (const lapsedUserId of [...match.invitedIds, ...match.waitlistIds]) {
    transaction.delete(getParticipationReference(db, match.id, lapsedUserId));
  }
}

/**
 * Moves `match` to played, credits its players and returns the pushes to send. `match` must have
 * been read as upcoming in the same transaction, which is what makes the credit happen once.
 * `markedPlayedById` is null for the scheduled job.
 */
export async function applyPlayedTransition(scope, { match, markedPlayedById, now }) {
  const [complex, playerIds] = await Promise.all([
    scope.transaction.get(scope.db.doc(`complexes/${match.complexId}`)).then(parseRequiredSnapshot),
    findExistingUserIds(scope, match.joinedIds),
  ]);
  const freeGameEarnerIds = await creditMatchPoints(scope, {
    matchId: match.id,
    complex,
    userIds: playerIds,
    now,
  });
  creditPlayers(scope, match, playerIds);
  writePlayedState(scope, match, markedPlayedById);

  const canVote = isVotingOpen({ ...match, state: 'played', joinedIds: playerIds }, now);
  const { votingOpened, freeGameEarned } = NOTIFICATION_TYPES;
  return [
    ...createMatchPushes(canVote ? playerIds : [], { type: votingOpened, match }),
    ...createMatchPushes(freeGameEarnerIds, { type: freeGameEarned, match }),
  ];
}
