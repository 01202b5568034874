import { object } from 'yup';
import { createIdField, createIdListField, LIMITS } from '../common/index.js';
import { createCalendarDateField } from './complexFields.js';

export const MAX_CLOSURES_PER_COMPLEX = 50;

const calendarDateField = createCalendarDateField();

export const addClosureSchema = object({
  complexId: createIdField().required(),
  closureId: createIdField(),
  startDate: calendarDateField,
  endDate: calendarDateField.test({
    message: 'The last day cannot be before the first.',
    test: (endDate, { parent: { startDate } }) =>
      !calendarDateField.isValidSync(startDate) || endDate >= startDate,
  }),
  pitchIds: createIdListField(LIMITS.maxPitchesPerComplex).min(0),
});

export const removeClosureSchema = object({
  complexId: createIdField().required(),
  closureId: createIdField().required(),
});

/** Returns the closures that have not ended, earliest first. */
export function getPendingClosures({ closures = [] }, currentDate) {
  return closures
    .filter(closure => closure.endDate >= currentDate)
    .sort((first, second) => first.startDate.localeCompare(second.startDate));
}
