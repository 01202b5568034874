export * from './bookingRules.js';
export * from './cancellation.js';
export {
  closesNextDay,
  findOpeningInterval,
  generateSlotTimes,
  getBookableDates,
  getCurrentBusinessDate,
  getFirstOpenDate,
  getGeneratedDates,
  getIsoWeekday,
} from './openingHours.js';
export * from './replay.js';
export * from './schemas.js';
export * from './slotPlan.js';
