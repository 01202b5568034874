import { getAuth } from 'firebase-admin/auth';
import { runTransaction } from '../core/runTransaction.js';
import { DomainError } from '../domain/index.js';
import { deletePersonalData } from './deletePersonalData.js';
import { leaveAllMatches } from './leaveAllMatches.js';
import { unlistManagedComplexes } from './unlistManagedComplexes.js';

function revokeAccount({ db, clock, userId }) {
  return runTransaction(db, async transaction => {
    const revocation = await transaction.get(db.doc(`revokedAccounts/${userId}`));
    // Deleting a disabled Auth user would let the same Google account sign up again.
    if (revocation.get('reason') === 'disabled') {
      throw new DomainError('permission-denied', `account ${userId} is disabled`, {
        variant: 'account-revoked',
      });
    }
    if (!revocation.exists) {
      transaction.create(revocation.ref, { reason: 'deleted', revokedAt: new Date(clock.now()) });
    }
  });
}

/**
 * Each step is safe to repeat. The revocation comes first, so that no new data is written; the
 * profile and the Auth user go last, so that an interrupted deletion can be run again from the app.
 */
export async function deleteAccount(context) {
  const { db, userId } = context;
  await revokeAccount(context);
  await unlistManagedComplexes(context);
  await leaveAllMatches(context);
  await deletePersonalData(context);
  await db.doc(`profiles/${userId}`).delete();
  try {
    await getAuth().deleteUser(userId);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') {
      throw error;
    }
  }
}
