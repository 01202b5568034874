import { GrpcStatus } from 'firebase-admin/firestore';

const MAX_ATTEMPT_COUNT = 3;

function isTransactionExpired(error) {
  return (
    error.code === GrpcStatus.INVALID_ARGUMENT &&
    error.message.includes('Transaction is invalid or closed')
  );
}

/** True when a transaction used up its attempts under contention. */
export function isTransactionAborted(error) {
  return error.code === GrpcStatus.ABORTED || isTransactionExpired(error);
}

/** `db.runTransaction`, which retries ABORTED but not a transaction that expired waiting for a lock. */
export async function runTransaction(db, update, options) {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await db.runTransaction(update, options);
    } catch (error) {
      if (!isTransactionExpired(error) || attemptCount === MAX_ATTEMPT_COUNT) {
        throw error;
      }
    }
  }
}
