import { fromMinorUnits, toMinorUnits } from '../common/index.js';

const MATCH_STATUS_BY_STATE = { upcoming: 'booked', played: 'played', closed: 'played' };
const BOOKING_STATUSES = ['booked', 'played', 'phoneBooking'];

function createMatchEntry(match) {
  const { id, pitchId, startsAt, endsAt } = match;
  const cancelledStatus = match.isNoShow ? 'noShow' : 'cancelled';
  const status = MATCH_STATUS_BY_STATE[match.state] ?? cancelledStatus;
  const price = match.usedFreeGame ? 0 : match.price;
  return { id, status, pitchId, startsAt, endsAt, price, match };
}

function createSlotEntry(slot, { note = '', isPhoneBooking = false } = {}) {
  const { id, pitchId, startsAt, endsAt, price } = slot;
  const openStatus = isPhoneBooking && slot.status === 'blocked' ? 'phoneBooking' : slot.status;
  const status = slot.closureId ? 'closed' : openStatus;
  return { id, status, pitchId, startsAt, endsAt, price, note, isPhoneBooking };
}

/**
 * Merges the documents of one business date into entries, ordered by time and then as `pitches`.
 * `status` is booked, played, cancelled or noShow for a match, and free, blocked, phoneBooking or
 * closed for a slot. A booked slot is represented by its match.
 */
export function getDayEntries({ pitches, slots, matches, slotNotes }) {
  const slotNoteById = new Map(slotNotes.map(slotNote => [slotNote.id, slotNote]));
  const indexByPitchId = new Map(pitches.map((pitch, index) => [pitch.id, index]));
  const slotEntries = slots
    .filter(slot => slot.status !== 'booked')
    .map(slot => createSlotEntry(slot, slotNoteById.get(slot.id)));

  return [...matches.map(createMatchEntry), ...slotEntries].sort(
    (first, second) =>
      first.startsAt - second.startsAt ||
      indexByPitchId.get(first.pitchId) - indexByPitchId.get(second.pitchId),
  );
}

/** Occupancy is the booked share of the slots that were on sale, so blocks and closures are left out. */
export function getDaySummary(entries) {
  const bookings = entries.filter(entry => BOOKING_STATUSES.includes(entry.status));
  const offeredCount = bookings.length + entries.filter(entry => entry.status === 'free').length;
  return {
    bookingCount: bookings.length,
    occupancyPercent: offeredCount === 0 ? 0 : Math.round((100 * bookings.length) / offeredCount),
    amountToCollect: fromMinorUnits(
      bookings.reduce((sum, booking) => sum + toMinorUnits(booking.price), 0),
    ),
  };
}
