import { runTransaction } from '../core/runTransaction.js';
import {
  addClosureSchema,
  createInvalidInputError,
  getCurrentBusinessDate,
  getPendingClosures,
  MAX_CLOSURES_PER_COMPLEX,
} from '../domain/index.js';
import { regenerateSlots } from '../slots/regenerateSlots.js';
import { createManagerCallable, getManagedComplexWithPitches } from './managerAccess.js';

function assertValidClosure(closure, { pitches, otherClosures, currentDate }) {
  if (closure.endDate < currentDate) {
    throw createInvalidInputError('endDate', 'Choose today or a later day.');
  }
  if (!closure.pitchIds.every(pitchId => pitches.some(pitch => pitch.id === pitchId))) {
    throw createInvalidInputError('pitchIds', 'Choose pitches of this complex.');
  }
  if (otherClosures.length >= MAX_CLOSURES_PER_COMPLEX) {
    throw createInvalidInputError(
      'closureId',
      `A complex can have up to ${MAX_CLOSURES_PER_COMPLEX} closures.`,
    );
  }
}

/** `closureId` is an optional client-made id, which makes a retried call idempotent. */
async function addClosure(context, { complexId, closureId, startDate, endDate, pitchIds = [] }) {
  const { db, clock } = context;
  const id = closureId ?? db.collection('complexes').doc().id;
  const closure = { id, startDate, endDate, pitchIds };

  await runTransaction(db, async transaction => {
    const { complex, pitches } = await getManagedComplexWithPitches(
      context,
      transaction,
      complexId,
    );
    const currentDate = getCurrentBusinessDate(complex, clock.now());
    const otherClosures = getPendingClosures(complex, currentDate).filter(other => other.id !== id);
    assertValidClosure(closure, { pitches, otherClosures, currentDate });
    transaction.update(db.doc(`complexes/${complexId}`), { closures: [...otherClosures, closure] });
  });

  await regenerateSlots(context, { complexId });
  return { closureId: id };
}

export function createAddClosure(dependencies) {
  return createManagerCallable(dependencies, { schema: addClosureSchema, handler: addClosure });
}
