import { number, object } from 'yup';
import {
  createBooleanField,
  createIdField,
  createIntegerField,
  createTextField,
  LIMITS,
  matchIdSchema,
} from '../common/index.js';

const PRICE_MESSAGE = 'This is not a valid price.';

/** The fields that the player fills in on Booking confirm. */
export const bookingFormSchema = object({
  title: createTextField(LIMITS.maxNameLength).nullable(),
  maxPlayers: createIntegerField(LIMITS.minPlayers, LIMITS.maxPlayers).required(),
  useFreeGame: createBooleanField().nullable(),
});

export const bookSlotSchema = bookingFormSchema.shape({
  matchId: createIdField().required(),
  slotId: createIdField().required(),
  expectedPrice: number().strict().typeError(PRICE_MESSAGE).min(0, PRICE_MESSAGE).required(),
  replayOfMatchId: createIdField().nullable(),
});

export const cancelMatchSchema = matchIdSchema.shape({
  cancellationReason: createTextField(LIMITS.maxNoteLength).nullable(),
});
