import { createBookSlot } from './bookSlot.js';
import { createCancelMatch } from './cancelMatch.js';

export function createBookingFunctions(dependencies) {
  return { bookSlot: createBookSlot(dependencies), cancelMatch: createCancelMatch(dependencies) };
}
