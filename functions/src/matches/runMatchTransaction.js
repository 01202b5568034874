import { getAccountReferences, parseActiveProfile } from '../core/activeProfile.js';
import { parseRequiredSnapshot } from '../core/documents.js';
import { sendPushes } from '../core/pushes.js';
import { runTransaction } from '../core/runTransaction.js';

/**
 * Runs `callback({ db, transaction }, { match, now })` in a transaction that has read the match,
 * then sends the pushes that it returns, if any. `shouldCheckAccount` checks the caller's account
 * in the same round trip as that read, for a callable with `requiresProfile: false`.
 */
export async function runMatchTransaction(context, matchId, callback, { shouldCheckAccount } = {}) {
  const { db, clock, userId } = context;
  const pushes = await runTransaction(db, async transaction => {
    const [matchSnapshot, ...accountSnapshots] = await transaction.getAll(
      db.doc(`matches/${matchId}`),
      ...(shouldCheckAccount ? getAccountReferences(db, userId) : []),
    );
    if (shouldCheckAccount) {
      parseActiveProfile(accountSnapshots);
    }
    const match = parseRequiredSnapshot(matchSnapshot);
    return callback({ db, transaction }, { match, now: clock.now() });
  });
  await sendPushes(context, pushes ?? []);
}
