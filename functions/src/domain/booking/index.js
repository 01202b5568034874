export * from './bookingRules.js';
export * from './cancellation.js';
export {
  generateSlotTimes,
  getBookableDates,
  getCurrentBusinessDate,
  getGeneratedDates,
} from './openingHours.js';
export * from './replay.js';
export * from './schemas.js';
export * from './slotPlan.js';
