import { runTransaction } from '../core/runTransaction.js';
import { getListingFields, slotTemplateSchema } from '../domain/index.js';
import { regenerateSlots } from '../slots/regenerateSlots.js';
import { createManagerCallable, getManagedComplexWithPitches } from './managerAccess.js';

async function saveSlotTemplate(context, { complexId, ...slotTemplate }) {
  const { db } = context;
  await runTransaction(db, async transaction => {
    const { pitches } = await getManagedComplexWithPitches(context, transaction, complexId);
    transaction.update(db.doc(`complexes/${complexId}`), {
      slotTemplate,
      ...getListingFields({ slotTemplate }, pitches),
    });
  });
  await regenerateSlots(context, { complexId });
}

export function createSaveSlotTemplate(dependencies) {
  return createManagerCallable(dependencies, {
    schema: slotTemplateSchema,
    handler: saveSlotTemplate,
  });
}
