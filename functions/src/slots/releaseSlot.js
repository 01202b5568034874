import { getPlannedSlots } from '../domain/index.js';
import { writePlannedSlot } from './writePlannedSlot.js';

/**
 * Returns a booked or blocked slot to the current price, hours and closures. It only writes:
 * `slot`, `complex` and `pitch` must have been read in the same transaction.
 *
 * A slot that the hours no longer produce is deleted, and `isDeleted` is true. Call
 * `regenerateSlots` for the pitch after the commit, to create the slots that it was covering.
 */
export function releaseSlot({ db, transaction }, { slot, complex, pitch }) {
  const plannedSlots = getPlannedSlots({ complex, pitch, businessDate: slot.businessDate });
  const plannedSlot = plannedSlots.find(({ id }) => id === slot.id);
  if (plannedSlot) {
    writePlannedSlot({ db, transaction }, plannedSlot);
  } else {
    transaction.delete(db.doc(`slots/${slot.id}`));
  }
  return { isDeleted: !plannedSlot };
}
