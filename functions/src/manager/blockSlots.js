import { FieldValue } from 'firebase-admin/firestore';
import { parseRequiredSnapshot } from '../core/documents.js';
import { runTransaction } from '../core/runTransaction.js';
import { blockSlotsSchema, DomainError, hasEnded } from '../domain/index.js';
import { getAllById } from './getAllById.js';
import { createManagerCallable, getManagedComplexes } from './managerAccess.js';

function assertCanBlock(slot, now) {
  if (slot.status === 'booked') {
    throw new DomainError('slot-unavailable', `slot ${slot.id} has status booked`);
  }
  if (slot.status === 'free' && hasEnded(slot, now)) {
    throw new DomainError('slot-started', `now (${now}) has reached endsAt (${slot.endsAt})`);
  }
}

function writeBlock({ db, userId }, transaction, { slot, note, isPhoneBooking }) {
  // Without `closureId`, regeneration leaves the slot alone.
  transaction.update(db.doc(`slots/${slot.id}`), {
    status: 'blocked',
    closureId: FieldValue.delete(),
  });
  const noteReference = db.doc(`slotNotes/${slot.id}`);
  if (note || isPhoneBooking) {
    transaction.set(noteReference, {
      managerId: userId,
      complexId: slot.complexId,
      pitchId: slot.pitchId,
      businessDate: slot.businessDate,
      startsAt: new Date(slot.startsAt),
      endsAt: new Date(slot.endsAt),
      note: note ?? '',
      isPhoneBooking,
    });
  } else {
    transaction.delete(noteReference);
  }
}

/** Blocks every slot or none. Blocking a blocked slot replaces its note. */
async function blockSlots(context, { slotIds, note, isPhoneBooking = false }) {
  const { db, clock } = context;
  await runTransaction(db, async transaction => {
    const snapshots = await getAllById({ db, transaction }, 'slots', slotIds);
    const slots = snapshots.map(parseRequiredSnapshot);
    await getManagedComplexes(context, transaction, slots);
    for (const slot of slots) {
      assertCanBlock(slot, clock.now());
      writeBlock(context, transaction, { slot, note, isPhoneBooking });
    }
  });
}

export function createBlockSlots(dependencies) {
  return createManagerCallable(dependencies, { schema: blockSlotsSchema, handler: blockSlots });
}
