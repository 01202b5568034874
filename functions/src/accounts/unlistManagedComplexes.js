import { applyCancellation } from '../booking/applyCancellation.js';
import { parseSnapshot } from '../core/documents.js';
import { isCancelledByManagerDeletion } from '../domain/index.js';

const CANCELLATION_REASON = 'The complex is no longer on Five Side.';

/** Unlists before it cancels, so that no booking can arrive after the query for matches. */
export async function unlistManagedComplexes(context) {
  const { db, clock, userId } = context;
  const complexes = await db.collection('complexes').where('managerId', '==', userId).get();
  await Promise.all(complexes.docs.map(complex => complex.ref.update({ isListed: false })));

  const matches = await db
    .collection('matches')
    .where('managerId', '==', userId)
    .where('state', '==', 'upcoming')
    .get();
  // One at a time: two cancellations may refund the same loyalty balance.
  for (const match of matches.docs.map(parseSnapshot)) {
    if (isCancelledByManagerDeletion(match, clock.now())) {
      await applyCancellation(context, {
        matchId: match.id,
        actorId: userId,
        cancellationReason: CANCELLATION_REASON,
      });
    }
  }
}
