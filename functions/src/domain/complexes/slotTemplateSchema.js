import { array, object } from 'yup';
import { createIdField, createIntegerField, LIMITS } from '../common/index.js';
import { createWallTimeField, createWeekdayField } from './complexFields.js';
import { getHoursErrorMessage, WEEKDAYS } from './weeklyHours.js';

const hoursSchema = object({
  weekday: createWeekdayField(),
  opensAt: createWallTimeField(),
  closesAt: createWallTimeField(),
}).required();

const weeklyHoursShape = array(hoursSchema)
  .typeError('Choose the opening hours.')
  .required('Choose the opening hours.')
  .max(WEEKDAYS.length, 'List each day once.');

// Yup runs an array's tests before it validates the entries, so malformed ones are skipped here.
function checkWeeklyHours(weeklyHours, { createError }) {
  const message =
    weeklyHoursShape.isValidSync(weeklyHours) &&
    weeklyHours.map(hours => getHoursErrorMessage(hours, weeklyHours)).find(Boolean);
  return message ? createError({ message }) : true;
}

export const slotTemplateSchema = object({
  complexId: createIdField().required(),
  slotDurationMinutes: createIntegerField(
    LIMITS.minSlotDurationMinutes,
    LIMITS.maxSlotDurationMinutes,
  ).required('Choose a slot length.'),
  weeklyHours: weeklyHoursShape.test(checkWeeklyHours),
});
