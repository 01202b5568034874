import { DomainError } from '../domain/index.js';
import { parseSnapshot } from './documents.js';

/** An ID token outlives its account by up to an hour, so each call reads `revokedAccounts` too. */
export function getAccountReferences(db, userId) {
  return [db.doc(`profiles/${userId}`), db.doc(`revokedAccounts/${userId}`)];
}

export function assertNotRevoked(revocation) {
  if (revocation.exists) {
    throw new DomainError('permission-denied', `account ${revocation.id} is revoked`, {
      variant: 'account-revoked',
    });
  }
}

/** Takes the snapshots of `getAccountReferences`, and throws unless the account may act. */
export function parseActiveProfile([profile, revocation]) {
  assertNotRevoked(revocation);
  if (!profile.exists) {
    throw new DomainError('permission-denied', `account ${profile.id} has no profile`);
  }
  return parseSnapshot(profile);
}

export async function getActiveProfile(db, userId) {
  return parseActiveProfile(await db.getAll(...getAccountReferences(db, userId)));
}
