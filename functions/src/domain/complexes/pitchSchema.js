import { array, object } from 'yup';
import { createBooleanField, createIdField, createTextField, LIMITS } from '../common/index.js';
import { createPriceField, createWallTimeField, createWeekdayField } from './complexFields.js';

export const peakPriceRuleSchema = object({
  price: createPriceField(),
  weekdays: array(createWeekdayField())
    .strict()
    .typeError('Choose at least one day.')
    .required('Choose at least one day.')
    .min(1, 'Choose at least one day.')
    .max(7, 'Choose each day once.'),
  startsAt: createWallTimeField(),
  endsAt: createWallTimeField(),
});

export const pitchSchema = object({
  complexId: createIdField().required(),
  pitchId: createIdField().nullable(),
  newPitchId: createIdField(),
  name: createTextField(LIMITS.maxNameLength).required('Enter a name for this pitch.'),
  pricePerSlot: createPriceField(),
  active: createBooleanField().required('Choose yes or no.'),
  peakPriceRule: peakPriceRuleSchema.nullable().default(undefined),
});
