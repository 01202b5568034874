import { parseRequiredSnapshot } from '../core/documents.js';
import { sendPushes } from '../core/pushes.js';

/**
 * Runs `update({ db, transaction }, match)` in a transaction that has read the match, then sends
 * the pushes that `update` returns.
 */
export async function runMatchTransaction(context, matchId, update) {
  const { db } = context;
  const pushes = await db.runTransaction(async transaction => {
    const match = parseRequiredSnapshot(await transaction.get(db.doc(`matches/${matchId}`)));
    return update({ db, transaction }, match);
  });
  await sendPushes(context, pushes);
}
