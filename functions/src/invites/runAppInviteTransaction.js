import { parseSnapshot } from '../core/documents.js';
import { runTransaction } from '../core/runTransaction.js';
import { DomainError, getAppInviteErrorVariant, HOUR_MS, LIMITS } from '../domain/index.js';
import { getParticipationReference } from '../matches/participations.js';
import { findBlockedIds } from '../moderation/findBlockedIds.js';
import { readAppInvite } from './readAppInvite.js';

function getRecentFailureTimes(attempts, now) {
  return (attempts.get('failureTimes') ?? []).filter(time => time.toMillis() > now - HOUR_MS);
}

// A block in either direction makes the code look unknown, so that the block is not revealed.
async function readVisibleAppInvite(scope, { code, userId }) {
  const details = await readAppInvite(scope, code);
  if (!details) {
    return null;
  }
  const { inviter, match } = details;
  const [blockedIds, participation] = await Promise.all([
    findBlockedIds(scope, userId, [inviter.id]),
    match &&
      scope.transaction
        .get(getParticipationReference(scope.db, match.id, userId))
        .then(parseSnapshot),
  ]);
  return blockedIds.length > 0 ? null : { ...details, participation };
}

function assertAcceptable({ invite, match }, { userId, now }) {
  const variant =
    invite.inviterId === userId
      ? 'own-code'
      : getAppInviteErrorVariant({ invite, match, userId }, now);
  if (variant) {
    throw new DomainError('invite-invalid', `code ${invite.id} is refused: ${variant}`, {
      variant,
    });
  }
}

/**
 * Checks that the caller may accept `code`, then returns the result of
 * `handler({ db, transaction }, { invite, inviter, match, participation, now })`.
 * Wrong codes are counted in the same transaction, so parallel guesses cannot pass the limit.
 */
export async function runAppInviteTransaction({ db, clock, userId }, code, handler) {
  const outcome = await runTransaction(db, async transaction => {
    const now = clock.now();
    const [attempts, details] = await Promise.all([
      transaction.get(db.doc(`inviteCodeAttempts/${userId}`)),
      readVisibleAppInvite({ db, transaction }, { code, userId }),
    ]);
    const failureTimes = getRecentFailureTimes(attempts, now);
    if (failureTimes.length >= LIMITS.maxWrongInviteCodesPerHour) {
      throw new DomainError(
        'rate-limited',
        `userId ${userId} sent ${failureTimes.length} wrong codes in the last hour`,
        { variant: 'invite-codes' },
      );
    }
    if (!details) {
      // Throwing here would roll back the count.
      transaction.set(attempts.ref, { failureTimes: [...failureTimes, new Date(now)] });
      return { isUnknownCode: true };
    }
    assertAcceptable(details, { userId, now });
    return { result: await handler({ db, transaction }, { ...details, now }) };
  });
  if (outcome.isUnknownCode) {
    throw new DomainError('invite-invalid', `code ${code} does not exist`);
  }
  return outcome.result;
}
