import { parseRequiredSnapshot } from '../core/documents.js';
import { assertIsJoined, createInvalidInputError } from '../domain/index.js';

async function assertCanReportMessage({ db, userId }, { reportedId, matchId, messageId }) {
  const [match, message] = await db.getAll(
    db.doc(`matches/${matchId}`),
    db.doc(`matches/${matchId}/messages/${messageId}`),
  );
  assertIsJoined(parseRequiredSnapshot(match), userId);
  if (parseRequiredSnapshot(message).senderId !== reportedId) {
    throw createInvalidInputError('userId', 'This player did not send that message.');
  }
}

/** A report stores ids, never a name, photo or message body. Repeating it replaces it. */
export async function submitReport(context, input) {
  const { db, clock, userId } = context;
  const { userId: reportedId, reason, note, matchId = null, messageId = null } = input;
  if (reportedId === userId) {
    throw createInvalidInputError('userId', "You can't report yourself.");
  }
  const profile = await db.doc(`profiles/${reportedId}`).get();
  if (messageId) {
    await assertCanReportMessage(context, { reportedId, matchId, messageId });
  } else {
    parseRequiredSnapshot(profile);
  }
  await db.doc(`reports/${userId}_${reportedId}_${reason}_${messageId ?? 'player'}`).set({
    reporterId: userId,
    reportedId,
    reason,
    // A note may name the player, so none is kept about a deleted one.
    note: (profile.exists && note) || null,
    matchId,
    messageId,
    status: 'open',
    createdAt: new Date(clock.now()),
  });
}
