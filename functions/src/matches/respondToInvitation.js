import { createCallable } from '../core/createCallable.js';
import { parseRequiredSnapshot } from '../core/documents.js';
import { isTransactionAborted } from '../core/runTransaction.js';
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

function acceptInvitation(scope, { match, userId, now }) {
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
}

async function declineInvitation(scope, { match, userId, now }) {
  const isRepeat =
    !getRosterStatus(match, userId) &&
    (await getParticipationStatus(scope, match.id, userId)) === 'declined';
  if (isRepeat) {
    return [];
  }
  assertRosterOpen(match, now);
  assertIsInvited(match, userId);
  const statusByUserId = { [userId]: 'declined' };
  return writeRoster(scope, { match, actorId: userId, statusByUserId, now });
}

async function respondToInvitation(context, { matchId, isAccepted }) {
  const { db, userId } = context;
  const writeResponse = isAccepted ? acceptInvitation : declineInvitation;
  try {
    await runMatchTransaction(
      context,
      matchId,
      (scope, { match, now }) => writeResponse(scope, { match, userId, now }),
      { shouldCheckAccount: true },
    );
  } catch (error) {
    // A race for the last place can use up the retries; its losers must still get `match-full`.
    if (isAccepted && isTransactionAborted(error)) {
      assertMatchNotFull(parseRequiredSnapshot(await db.doc(`matches/${matchId}`).get()));
    }
    throw error;
  }
}

export function createRespondToInvitation(dependencies) {
  return createCallable(dependencies, {
    schema: respondToInvitationSchema,
    handler: respondToInvitation,
    requiresProfile: false,
  });
}
