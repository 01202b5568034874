import { getAccountReferences } from '../core/activeProfile.js';
import { parseSnapshot } from '../core/documents.js';

/** Returns null when the account is unknown, disabled, deleted or being deleted. */
export async function getActiveProfileOrNull({ db, transaction }, userId) {
  const [profile, revocation] = await transaction.getAll(...getAccountReferences(db, userId));
  return revocation.exists ? null : parseSnapshot(profile);
}
