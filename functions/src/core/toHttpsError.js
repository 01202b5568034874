import { GrpcStatus } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { DomainError } from '../domain/index.js';

const CODE_BY_REASON = {
  'invalid-input': 'invalid-argument',
  'permission-denied': 'permission-denied',
  'not-found': 'not-found',
  'rate-limited': 'resource-exhausted',
};

/** True when a transaction used up its retries under contention, or expired waiting for a lock. */
export function isTransactionAborted(error) {
  return (
    error.code === GrpcStatus.ABORTED ||
    (error.code === GrpcStatus.INVALID_ARGUMENT &&
      error.message.includes('Transaction is invalid or closed'))
  );
}

/** Converts an expected failure. Any other error is returned as it is, and reported as `internal`. */
export function toHttpsError(error) {
  if (error instanceof DomainError) {
    const code = CODE_BY_REASON[error.reason] ?? 'failed-precondition';
    return new HttpsError(code, error.message, { ...error.details, reason: error.reason });
  }
  if (isTransactionAborted(error)) {
    return new HttpsError('aborted', error.message, { reason: 'transaction-aborted' });
  }
  return error;
}
