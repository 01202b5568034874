import { getSnapshots } from '../core/documents.js';

export function getParticipationReference(db, matchId, userId) {
  return db.doc(`participations/${matchId}_${userId}`);
}

/** Returns a Map from user id to participation status, which is null if they were never invited. */
export async function getParticipationStatuses(scope, matchId, userIds) {
  const paths = userIds.map(userId => getParticipationReference(scope.db, matchId, userId).path);
  const snapshots = await getSnapshots(scope, paths);
  return new Map(
    snapshots.map((snapshot, index) => [userIds[index], snapshot.get('status') ?? null]),
  );
}

export async function getParticipationStatus(scope, matchId, userId) {
  return (await getParticipationStatuses(scope, matchId, [userId])).get(userId);
}
