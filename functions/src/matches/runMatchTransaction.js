import { parseRequiredSnapshot } from '../core/documents.js';
import { sendPushes } from '../core/pushes.js';

/**
 * Runs `callback({ db, transaction }, { match, now })` in a transaction that has read the match,
 * then sends the pushes that it returns, if any.
 */
export async function runMatchTransaction(context, matchId, callback) {
  const { db, clock } = context;
  const pushes = await db.runTransaction(async transaction => {
    const match = parseRequiredSnapshot(await transaction.get(db.doc(`matches/${matchId}`)));
    return callback({ db, transaction }, { match, now: clock.now() });
  });
  await sendPushes(context, pushes ?? []);
}
