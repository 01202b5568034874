export function getParticipationReference(db, matchId, userId) {
  return db.doc(`participations/${matchId}_${userId}`);
}

/** Returns a Map from user id to participation status, which is null if they were never invited. */
export async function getParticipationStatuses({ db, transaction }, matchId, userIds) {
  const references = userIds.map(userId => getParticipationReference(db, matchId, userId));
  const snapshots = references.length > 0 ? await transaction.getAll(...references) : [];
  return new Map(
    snapshots.map((snapshot, index) => [userIds[index], snapshot.get('status') ?? null]),
  );
}

export async function getParticipationStatus(scope, matchId, userId) {
  return (await getParticipationStatuses(scope, matchId, [userId])).get(userId);
}
