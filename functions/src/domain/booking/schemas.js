import { object } from 'yup';
import {
  createBooleanField,
  createIdField,
  createIntegerField,
  createTextField,
  LIMITS,
  matchIdSchema,
} from '../common/index.js';
import { createPriceField } from '../complexes/complexFields.js';

/** The fields that the player fills in on Booking confirm. */
export const bookingFormSchema = object({
  title: createTextField(LIMITS.maxNameLength).nullable(),
  maxPlayers: createIntegerField(LIMITS.minPlayers, LIMITS.maxPlayers).required(),
  useFreeGame: createBooleanField().nullable(),
});

export const bookSlotSchema = bookingFormSchema.shape({
  matchId: createIdField().required(),
  slotId: createIdField().required(),
  expectedPrice: createPriceField(),
  replayOfMatchId: createIdField().nullable(),
});

export const cancelMatchSchema = matchIdSchema.shape({
  cancellationReason: createTextField(LIMITS.maxNoteLength).nullable(),
});
