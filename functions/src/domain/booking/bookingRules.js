import { DomainError, hasStarted, LIMITS, toMinorUnits } from '../common/index.js';
import { getBookableDates } from './openingHours.js';

/** Returns the `DomainError` that booking `slot` would give, or null when it is free. */
export function findSlotError(slot, now) {
  if (!slot) {
    return new DomainError('not-found', 'slotId does not name a slot');
  }
  if (slot.status !== 'free') {
    return new DomainError('slot-unavailable', `slot ${slot.id} has status ${slot.status}`);
  }
  if (hasStarted(slot, now)) {
    return new DomainError('slot-started', `now (${now}) has reached startsAt (${slot.startsAt})`);
  }
  return null;
}

export function assertSlotIsOffered({ slot, complex, pitch, now }) {
  if (!complex.isListed || !pitch.active) {
    throw new DomainError(
      'slot-unavailable',
      `complex.isListed is ${complex.isListed} and pitch.active is ${pitch.active}`,
    );
  }
  const lastDate = getBookableDates(complex, now).at(-1);
  if (slot.businessDate > lastDate) {
    throw new DomainError(
      'slot-unavailable',
      `businessDate (${slot.businessDate}) is after the last bookable date (${lastDate})`,
    );
  }
}

export function assertPriceIsExpected(slot, expectedPrice) {
  if (toMinorUnits(slot.price) !== toMinorUnits(expectedPrice)) {
    throw new DomainError(
      'price-changed',
      `expectedPrice (${expectedPrice}) differs from slot.price (${slot.price})`,
      { price: slot.price },
    );
  }
}

export function assertBelowBookingLimit(activeBookingCount) {
  const limit = LIMITS.maxUpcomingBookingsPerComplex;
  if (activeBookingCount >= limit) {
    throw new DomainError(
      'booking-limit-exceeded',
      `activeBookingCount (${activeBookingCount}) has reached the limit (${limit})`,
    );
  }
}
