import { createCallable } from '../core/createCallable.js';
import { parseRequiredSnapshot } from '../core/documents.js';
import { isTransactionAborted } from '../core/toHttpsError.js';
import {
  assertIsInvited,
  assertMatchNotCancelled,
  assertMatchNotFull,
  assertRosterOpen,
  getRosterStatus,
  respondToInvitationSchema,
} from '../domain/index.js';
import { getParticipationStatus } from './participations.js';
import { runMatchTransaction } from './runMatchTransaction.js';
import { writeRoster } from './writeRoster.js';

async function acceptInvitation(context, matchId) {
  const { db, userId } = context;
  try {
    await runMatchTransaction(context, matchId, (scope, { match, now }) => {
      if (getRosterStatus(match, userId) === 'joined') {
        assertMatchNotCancelled(match);
        return [];
      }
      // Invitations lapse when a match is played, so the state is checked first.
      assertRosterOpen(match, now);
      assertIsInvited(match, userId);
      assertMatchNotFull(match);
      const statusByUserId = { [userId]: 'joined' };
      return writeRoster(scope, { match, actorId: userId, statusByUserId, now });
    });
  } catch (error) {
    // A race for the last place can use up the retries; its losers must still get `match-full`.
    if (isTransactionAborted(error)) {
      assertMatchNotFull(parseRequiredSnapshot(await db.doc(`matches/${matchId}`).get()));
    }
    throw error;
  }
}

function declineInvitation(context, matchId) {
  const { userId } = context;
  return runMatchTransaction(context, matchId, async (scope, { match, now }) => {
    const isRepeat =
      !getRosterStatus(match, userId) &&
      (await getParticipationStatus(scope, matchId, userId)) === 'declined';
    if (isRepeat) {
      return [];
    }
    assertRosterOpen(match, now);
    assertIsInvited(match, userId);
    const statusByUserId = { [userId]: 'declined' };
    return writeRoster(scope, { match, actorId: userId, statusByUserId, now });
  });
}

export function createRespondToInvitation(dependencies) {
  return createCallable(dependencies, {
    schema: respondToInvitationSchema,
    handler: (context, { matchId, isAccepted }) =>
      isAccepted ? acceptInvitation(context, matchId) : declineInvitation(context, matchId),
  });
}
