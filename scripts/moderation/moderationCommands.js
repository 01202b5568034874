import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

async function getRequiredSnapshot(path) {
  const snapshot = await getFirestore().doc(path).get();
  if (!snapshot.exists) {
    throw new Error(`${path} does not exist`);
  }
  return snapshot;
}

async function readField(path, field) {
  return (await getFirestore().doc(path).get()).get(field) ?? null;
}

async function describeReport(snapshot) {
  const { reporterId, reportedId, reason, note, matchId, messageId, createdAt } = snapshot.data();
  const [reporterName, reportedName, messageBody] = await Promise.all([
    readField(`profiles/${reporterId}`, 'displayName'),
    readField(`profiles/${reportedId}`, 'displayName'),
    messageId && readField(`matches/${matchId}/messages/${messageId}`, 'body'),
  ]);
  return {
    reportId: snapshot.id,
    createdAt: createdAt.toDate(),
    reason,
    note,
    reporter: { userId: reporterId, displayName: reporterName },
    reported: { userId: reportedId, displayName: reportedName },
    message: messageId && { matchId, messageId, body: messageBody },
  };
}

/** Returns the open reports, oldest first, with the current names and message bodies. */
export async function listReports() {
  const { docs } = await getFirestore().collection('reports').where('status', '==', 'open').get();
  const reports = await Promise.all(docs.map(describeReport));
  return reports.sort((first, second) => first.createdAt - second.createdAt);
}

export async function resolveReport(reportId) {
  const report = await getRequiredSnapshot(`reports/${reportId}`);
  await report.ref.update({ status: 'resolved' });
}

export async function removeMessage(matchId, messageId) {
  const message = await getRequiredSnapshot(`matches/${matchId}/messages/${messageId}`);
  await message.ref.delete();
}

/** `revokedAccounts` stops the ID tokens already issued, which Auth accepts for up to an hour. */
export async function disableAccount(userId) {
  await getAuth().updateUser(userId, { disabled: true });
  await getFirestore()
    .doc(`revokedAccounts/${userId}`)
    .set({ reason: 'disabled', revokedAt: new Date() });
}

export async function enableAccount(userId) {
  const revocation = await getRequiredSnapshot(`revokedAccounts/${userId}`);
  if (revocation.get('reason') !== 'disabled') {
    throw new Error(`userId ${userId} is ${revocation.get('reason')}, not disabled`);
  }
  await getAuth().updateUser(userId, { disabled: false });
  await revocation.ref.delete();
}
