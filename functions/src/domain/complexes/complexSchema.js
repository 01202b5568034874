import moment from 'moment-timezone';
import { object } from 'yup';
import {
  createBooleanField,
  createIdField,
  createIntegerField,
  createTextField,
  LIMITS,
} from '../common/index.js';
import { createChoiceField, createCoordinateField } from './complexFields.js';
import { getCurrencyCodes } from './regionalSettings.js';

const MAX_PHONE_NUMBER_LENGTH = 30;
const MAX_POINTS = 100_000;
const PHONE_NUMBER_PATTERN = /^\(?\+?([ ()./-]*\d){4,}$/;

// A complex that is not a partner needs no loyalty rule, so 0 is valid there.
function createPointsField() {
  return createIntegerField(0, MAX_POINTS)
    .required('Enter a number of points.')
    .when('isPartner', { is: true, then: field => field.min(1, 'Enter 1 point or more.') });
}

export const complexSchema = object({
  complexId: createIdField().nullable(),
  newComplexId: createIdField(),
  name: createTextField(LIMITS.maxNameLength).required('Enter the name of your complex.'),
  address: createTextField(LIMITS.maxNoteLength).required('Enter the street address.'),
  city: createTextField(LIMITS.maxNameLength).required('Enter the city.'),
  phoneNumber: createTextField(MAX_PHONE_NUMBER_LENGTH).nullable().matches(PHONE_NUMBER_PATTERN, {
    message: 'Enter a number such as +33 1 23 45 67 89.',
    excludeEmptyString: true,
  }),
  lat: createCoordinateField(90),
  lng: createCoordinateField(180),
  timezone: createChoiceField('Choose a time zone.', name => moment.tz.names().includes(name)),
  currency: createChoiceField('Choose a currency.', code => getCurrencyCodes().includes(code)),
  isPartner: createBooleanField().required('Choose yes or no.'),
  pointsPerMatch: createPointsField(),
  pointsForFreeGame: createPointsField(),
});
