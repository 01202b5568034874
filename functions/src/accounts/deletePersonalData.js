function getPersonalDataQueries(db, userId) {
  const whereUserIs = (path, field) => db.collection(path).where(field, '==', userId);
  return [
    db.collection(`profiles/${userId}/notifications`),
    db.collection('friendships').where('memberIds', 'array-contains', userId),
    whereUserIs('profilePhotos', 'ownerId'),
    whereUserIs('communityLinks', 'ownerId'),
    whereUserIs('communityLinks', 'memberId'),
    whereUserIs('blocks', 'ownerId'),
    whereUserIs('blocks', 'blockedId'),
    whereUserIs('appInvites', 'inviterId'),
    whereUserIs('loyaltyLedger', 'userId'),
    whereUserIs('loyaltyBalances', 'userId'),
    whereUserIs('slotNotes', 'managerId'),
  ];
}

function getReportQueries(db, userId) {
  return ['reporterId', 'reportedId'].map(field =>
    db.collection('reports').where(field, '==', userId),
  );
}

async function findReferences(queries) {
  const snapshots = await Promise.all(queries.map(query => query.select().get()));
  return snapshots.flatMap(({ docs }) => docs.map(document => document.ref));
}

/** Reports stay for the operator, without their notes, which may name the player. */
export async function deletePersonalData({ db, userId }) {
  const [personalReferences, reportReferences] = await Promise.all([
    findReferences(getPersonalDataQueries(db, userId)),
    findReferences(getReportQueries(db, userId)),
  ]);
  const writer = db.bulkWriter();
  // `close` never rejects, so each write is awaited too.
  await Promise.all([
    ...personalReferences.map(reference => writer.delete(reference)),
    ...reportReferences.map(reference => writer.update(reference, { note: null })),
    writer.delete(db.doc(`inviteCodeAttempts/${userId}`)),
    writer.close(),
  ]);
}
