import { applyCancellation } from '../booking/applyCancellation.js';
import { getRosterStatus } from '../domain/index.js';
import { runMatchTransaction } from './runMatchTransaction.js';
import { writeHandover } from './writeHandover.js';
import { writeRoster } from './writeRoster.js';

/**
 * Takes a player with any status out of an upcoming match, for account deletion. A match that they
 * organise passes to its earliest joiner, or is cancelled if there is none. Safe to repeat.
 */
export async function withdrawPlayer(context, { matchId, userId }) {
  await runMatchTransaction(context, matchId, (scope, { match, now }) => {
    if (match.state !== 'upcoming' || !getRosterStatus(match, userId)) {
      return [];
    }
    const statusByUserId = { [userId]: 'left' };
    if (match.organiserId !== userId) {
      return writeRoster(scope, { match, actorId: userId, statusByUserId, now });
    }
    const organiserId = match.joinedIds.find(joinedId => joinedId !== userId);
    return organiserId ? writeHandover(scope, { match, organiserId, statusByUserId, now }) : [];
  });

  const match = await context.db.doc(`matches/${matchId}`).get();
  if (match.get('state') === 'upcoming' && match.get('organiserId') === userId) {
    await applyCancellation(context, { matchId, actorId: userId, cancellationReason: null });
  }
}
