export async function unblockPlayer({ db, userId }, { userId: blockedId }) {
  await db.doc(`blocks/${userId}_${blockedId}`).delete();
}
