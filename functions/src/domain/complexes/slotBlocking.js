import { object } from 'yup';
import { createBooleanField, createIdListField, createTextField, LIMITS } from '../common/index.js';

export const slotIdsSchema = object({
  slotIds: createIdListField(LIMITS.maxSlotIdsPerCall).required('Choose at least one.'),
});

export const slotNoteSchema = object({
  note: createTextField(LIMITS.maxNoteLength).nullable(),
  isPhoneBooking: createBooleanField(),
});

export const blockSlotsSchema = slotIdsSchema.concat(slotNoteSchema);

/** A slot in progress can still be blocked, which records a walk-in. */
export function hasEnded({ endsAt }, now) {
  return now >= endsAt;
}
