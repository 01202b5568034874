import { getFirestore } from 'firebase-admin/firestore';
import {
  addCalendarDays,
  formatTime,
  getCurrentBusinessDate,
  getPlannedSlots,
  LIMITS,
} from '../../functions/src/domain/index.js';
import { writePlannedSlot } from '../../functions/src/slots/writePlannedSlot.js';
import { SAMPLE_MATCHES } from './sampleMatches.js';

const PHONE_BOOKING_NOTES = [
  'Pablo, 099 555 014',
  'Carolina, pays on arrival',
  'Company league',
  'Youth academy',
  'Fede, needs bibs',
];

function getDayOffsets(pitch) {
  const generatedOffsets = Array.from({ length: LIMITS.generatedDateCount }, (_, index) => index);
  const matches = SAMPLE_MATCHES.filter(match => match.pitchId === pitch.id);
  return [...new Set([...generatedOffsets, ...matches.map(match => match.dayOffset)])];
}

/** A fixed scatter over the evening, which thins out on later dates. */
function isPhoneBooking({ pitchIndex, dayOffset, slotIndex, time }) {
  const interval = dayOffset < 7 ? 4 : 7;
  return time >= '18:00' && (pitchIndex * 3 + dayOffset + slotIndex * 5) % interval === 0;
}

function isMatchSlot({ pitch, dayOffset, time }) {
  return SAMPLE_MATCHES.some(
    match => match.pitchId === pitch.id && match.dayOffset === dayOffset && match.time === time,
  );
}

function seedPitchSlots({ complex, pitch }, pitchIndex, now) {
  const db = getFirestore();
  const batch = db.batch();
  const currentDate = getCurrentBusinessDate(complex, now);
  for (const dayOffset of getDayOffsets(pitch)) {
    const businessDate = addCalendarDays(currentDate, dayOffset);
    const plannedSlots = getPlannedSlots({ complex, pitch, businessDate });
    for (const [slotIndex, slot] of plannedSlots.entries()) {
      const time = formatTime(slot.startsAt, complex.timezone);
      const isBlocked =
        isPhoneBooking({ pitchIndex, dayOffset, slotIndex, time }) &&
        !isMatchSlot({ pitch, dayOffset, time });
      const status = isBlocked ? 'blocked' : 'free';
      writePlannedSlot({ db, transaction: batch }, { ...slot, status });
      if (isBlocked) {
        batch.set(db.doc(`slotNotes/${slot.id}`), {
          managerId: complex.managerId,
          complexId: complex.id,
          pitchId: pitch.id,
          businessDate,
          startsAt: new Date(slot.startsAt),
          endsAt: new Date(slot.endsAt),
          isPhoneBooking: true,
          note: PHONE_BOOKING_NOTES[(pitchIndex + slotIndex) % PHONE_BOOKING_NOTES.length],
        });
      }
    }
  }
  return batch.commit();
}

/** Writes the slots that the daily job would generate, with some blocked as phone bookings. */
export async function seedSlots(venues, now) {
  await Promise.all(venues.map((venue, pitchIndex) => seedPitchSlots(venue, pitchIndex, now)));
}
