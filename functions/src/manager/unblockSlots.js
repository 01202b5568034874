import { parseRequiredSnapshot, parseSnapshot } from '../core/documents.js';
import { runTransaction } from '../core/runTransaction.js';
import { slotIdsSchema } from '../domain/index.js';
import { regenerateSlots } from '../slots/regenerateSlots.js';
import { releaseSlot } from '../slots/releaseSlot.js';
import { getAllById } from './getAllById.js';
import { createManagerCallable, getManagedComplexes } from './managerAccess.js';

/** Returns the pitches that lost a slot because the current hours no longer produce it. */
async function releaseBlockedSlots(context, transaction, slotIds) {
  const { db } = context;
  const scope = { db, transaction };
  // A repeated call finds no document for a slot that the first call deleted.
  const slots = (await getAllById(scope, 'slots', slotIds)).map(parseSnapshot).filter(Boolean);
  if (slots.length === 0) {
    return [];
  }
  const pitchIds = slots.map(slot => slot.pitchId);
  const [complexes, pitchSnapshots] = await Promise.all([
    getManagedComplexes(context, transaction, slots),
    getAllById(scope, 'pitches', pitchIds),
  ]);
  const pitches = pitchSnapshots.map(parseRequiredSnapshot);

  const outdatedPitches = new Set();
  for (const slot of slots.filter(({ status }) => status === 'blocked')) {
    const complex = complexes.find(({ id }) => id === slot.complexId);
    const pitch = pitches.find(({ id }) => id === slot.pitchId);
    transaction.delete(db.doc(`slotNotes/${slot.id}`));
    if (releaseSlot(scope, { slot, complex, pitch }).isDeleted) {
      outdatedPitches.add(pitch);
    }
  }
  return [...outdatedPitches];
}

async function unblockSlots(context, { slotIds }) {
  const outdatedPitches = await runTransaction(context.db, transaction =>
    releaseBlockedSlots(context, transaction, slotIds),
  );
  await Promise.all(
    outdatedPitches.map(({ id, complexId }) =>
      regenerateSlots(context, { complexId, pitchIds: [id] }),
    ),
  );
}

export function createUnblockSlots(dependencies) {
  return createManagerCallable(dependencies, { schema: slotIdsSchema, handler: unblockSlots });
}
