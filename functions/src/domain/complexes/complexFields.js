import moment from 'moment-timezone';
import { mixed, number } from 'yup';
import { createIntegerField, fromMinorUnits, toMinorUnits } from '../common/index.js';

const MAX_PRICE = 10_000_000;

export function createPriceField() {
  return number()
    .strict()
    .typeError('Enter a price.')
    .required('Enter a price.')
    .min(0, 'A price cannot be negative.')
    .max(MAX_PRICE, `Enter a price of up to ${MAX_PRICE}.`)
    .test({
      message: 'Use at most two decimals.',
      skipAbsent: true,
      test: price => fromMinorUnits(toMinorUnits(price)) === price,
    });
}

export function createCoordinateField(maxDegrees) {
  const message = `Enter a number from -${maxDegrees} to ${maxDegrees}.`;
  return number()
    .strict()
    .typeError(message)
    .required(message)
    .min(-maxDegrees, message)
    .max(maxDegrees, message);
}

/** A required string that `isValid` accepts. Inside an array, yup's `string` would cast its input. */
export function createChoiceField(message, isValid) {
  return mixed(value => typeof value === 'string')
    .typeError(message)
    .required(message)
    .test({ message, skipAbsent: true, test: isValid });
}

export function createWallTimeField() {
  return createChoiceField('Choose a time.', text => /^([01]\d|2[0-3]):[0-5]\d$/.test(text));
}

export function createCalendarDateField() {
  return createChoiceField('Choose a date.', text =>
    moment.utc(text, 'YYYY-MM-DD', true).isValid(),
  );
}

export function createWeekdayField() {
  return createIntegerField(1, 7).required('Choose a day.');
}
