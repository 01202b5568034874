import { runTransaction } from '../core/runTransaction.js';
import { complexSchema } from '../domain/index.js';
import { regenerateSlots } from '../slots/regenerateSlots.js';
import { createManagerCallable, parseManagedComplex } from './managerAccess.js';
import { assertNoMatches, getUpcomingMatchesQuery, updateMatchNames } from './upcomingMatches.js';

const NEW_COMPLEX_FIELDS = { slotTemplate: null, closures: [], minPrice: null, isListed: false };

async function updateComplex(db, transaction, complex, fields) {
  const matchesQuery = getUpcomingMatchesQuery(db, complex.id);
  const changedSetting = ['timezone', 'currency'].find(name => fields[name] !== complex[name]);
  if (changedSetting) {
    await assertNoMatches(transaction, matchesQuery, changedSetting);
  }
  if (fields.name !== complex.name) {
    await updateMatchNames(transaction, matchesQuery, { complexName: fields.name });
  }
  transaction.update(db.doc(`complexes/${complex.id}`), fields);
}

/** `newComplexId` is an optional client-made id, which makes a retried creation idempotent. */
async function saveComplex(context, { complexId, newComplexId, ...input }) {
  const { db, userId } = context;
  const id = complexId ?? newComplexId ?? db.collection('complexes').doc().id;
  const reference = db.doc(`complexes/${id}`);
  const fields = { ...input, phoneNumber: input.phoneNumber || null };

  const hasOutdatedSlots = await runTransaction(db, async transaction => {
    const snapshot = await transaction.get(reference);
    if (!complexId && !snapshot.exists) {
      transaction.create(reference, { id, managerId: userId, ...NEW_COMPLEX_FIELDS, ...fields });
      return false;
    }
    const complex = parseManagedComplex(snapshot, userId);
    // Stored, so that a retry completes a regeneration that failed after this commit.
    const isOutdated = fields.timezone !== complex.timezone || Boolean(complex.hasOutdatedSlots);
    await updateComplex(db, transaction, complex, { ...fields, hasOutdatedSlots: isOutdated });
    return isOutdated;
  });

  if (hasOutdatedSlots) {
    await regenerateSlots(context, { complexId: id });
    await reference.update({ hasOutdatedSlots: false });
  }
  return { complexId: id };
}

export function createSaveComplex(dependencies) {
  return createManagerCallable(dependencies, { schema: complexSchema, handler: saveComplex });
}
