import { mixed } from 'yup';
import { cancelMatchSchema } from '../booking/index.js';
import { createBooleanField } from '../common/index.js';
import { createPriceField } from './complexFields.js';
import { complexSchema } from './complexSchema.js';
import { parseCoordinate } from './coordinates.js';
import { parsePrice } from './parsePrice.js';
import { peakPriceRuleSchema, pitchSchema } from './pitchSchema.js';

// The forms hold numbers as typed text. These schemas parse it, then apply the callables' rules.

function acceptTypedText(numberField, parseText) {
  return numberField.strict(false).transform((_, text) => parseText(text) ?? NaN);
}

export function parseWholeNumber(text) {
  const digits = text.replace(/\s/g, '');
  return /^\d+$/.test(digits) ? Number(digits) : null;
}

const typedPriceField = acceptTypedText(
  createPriceField(),
  text => parsePrice(text).price,
).typeError(({ originalValue }) => parsePrice(originalValue).errorMessage);

export const complexFormSchema = complexSchema.shape({
  lat: acceptTypedText(complexSchema.fields.lat, parseCoordinate),
  lng: acceptTypedText(complexSchema.fields.lng, parseCoordinate),
  pointsPerMatch: acceptTypedText(complexSchema.fields.pointsPerMatch, parseWholeNumber),
  pointsForFreeGame: acceptTypedText(complexSchema.fields.pointsForFreeGame, parseWholeNumber),
});

const absentRuleField = mixed()
  .nullable()
  .transform(() => null);

export const pitchFormSchema = pitchSchema.pick(['name', 'active']).shape({
  pricePerSlot: typedPriceField,
  hasPeakPrice: createBooleanField(),
  peakPriceRule: peakPriceRuleSchema
    .shape({ price: typedPriceField })
    .when('hasPeakPrice', { is: false, then: () => absentRuleField }),
});

export const managerCancellationSchema = cancelMatchSchema.shape({
  cancellationReason: cancelMatchSchema.fields.cancellationReason.required(
    'Give the players a reason.',
  ),
});
