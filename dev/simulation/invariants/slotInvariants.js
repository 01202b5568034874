import { countOccurrences, findDifferences, groupBy, mapValuesById } from './collections.js';

/** A booked slot has exactly one live booking, and any other slot has none. */
export function checkLiveBookings({ slots, bookings }) {
  const liveBookings = bookings.filter(booking => booking.status !== 'cancelled');
  return findDifferences(
    'live booking count',
    countOccurrences(liveBookings.map(booking => booking.slotId)),
    mapValuesById(slots, slot => (slot.status === 'booked' ? 1 : 0)),
  );
}

export function checkSlotOverlaps({ slots }) {
  return [...groupBy(slots, slot => slot.pitchId).values()].flatMap(pitchSlots =>
    pitchSlots
      .sort((first, second) => first.startsAt - second.startsAt)
      .flatMap((slot, index) => {
        const nextSlot = pitchSlots[index + 1];
        return nextSlot?.startsAt < slot.endsAt ? `slot ${slot.id} overlaps ${nextSlot.id}` : [];
      }),
  );
}
