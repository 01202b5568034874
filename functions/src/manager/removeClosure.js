import { runTransaction } from '../core/runTransaction.js';
import { removeClosureSchema } from '../domain/index.js';
import { regenerateSlots } from '../slots/regenerateSlots.js';
import { createManagerCallable, getManagedComplex } from './managerAccess.js';

async function removeClosure(context, { complexId, closureId }) {
  const { db } = context;
  await runTransaction(db, async transaction => {
    const { closures = [] } = await getManagedComplex(context, transaction, complexId);
    transaction.update(db.doc(`complexes/${complexId}`), {
      closures: closures.filter(closure => closure.id !== closureId),
    });
  });
  await regenerateSlots(context, { complexId });
}

export function createRemoveClosure(dependencies) {
  return createManagerCallable(dependencies, {
    schema: removeClosureSchema,
    handler: removeClosure,
  });
}
