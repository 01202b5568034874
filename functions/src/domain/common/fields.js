import { array, boolean, number, object, string } from 'yup';
import { normalizeTypedText } from './text.js';

// Excludes "/", "." and the reserved "__name__" form, so that an id is always one path segment.
const ID_PATTERN = /^[A-Za-z0-9][A-Za-z0-9_-]{0,127}$/;

export function createIdField() {
  return string()
    .strict()
    .typeError('This is not a valid id.')
    .matches(ID_PATTERN, 'This is not a valid id.');
}

export function createIdListField(maxCount) {
  return array(createIdField().required())
    .strict()
    .typeError('This is not a valid list.')
    .min(1, 'Choose at least one.')
    .max(maxCount, `Choose up to ${maxCount} at a time.`);
}

/** Single-line text. White space is normalised before the length check; other types are not cast. */
export function createTextField(maxLength) {
  return string()
    .when('.', ([input], schema) =>
      typeof input === 'string' ? schema.transform(normalizeTypedText) : schema.strict(),
    )
    .typeError('Enter some text.')
    .max(maxLength, `Use ${maxLength} characters or fewer.`);
}

export function createIntegerField(min, max) {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return number().strict().typeError(message).integer(message).min(min, message).max(max, message);
}

export function createBooleanField() {
  return boolean().strict().typeError('Choose yes or no.');
}

export const matchIdSchema = object({ matchId: createIdField().required() });

export const userIdSchema = object({ userId: createIdField().required() });
