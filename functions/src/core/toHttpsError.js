import { HttpsError } from 'firebase-functions/https';
import { DomainError } from '../domain/index.js';
import { isTransactionAborted } from './runTransaction.js';

const CODE_BY_REASON = {
  'invalid-input': 'invalid-argument',
  'permission-denied': 'permission-denied',
  'not-found': 'not-found',
  'rate-limited': 'resource-exhausted',
};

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
