import { object } from 'yup';
import { createIdListField, createTextField, LIMITS } from '../common/index.js';

export const blockSlotsSchema = object({
  slotIds: createIdListField(LIMITS.maxSlotIdsPerCall).required('Choose at least one.'),
  note: createTextField(LIMITS.maxNoteLength).nullable(),
});

/** A slot in progress can still be blocked, which records a walk-in. */
export function hasEnded({ endsAt }, now) {
  return now >= endsAt;
}
