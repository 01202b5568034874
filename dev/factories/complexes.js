import { getFirestore } from 'firebase-admin/firestore';
import moment from 'moment-timezone';
import { getCalendarDate, HOUR_MS } from '../../functions/src/domain/index.js';
import { createId } from './createId.js';

/** Returns `hour` o'clock in `timezone`, `dayOffset` days from today, in epoch milliseconds. */
export function getLocalTime(dayOffset, hour, timezone = 'Europe/Paris') {
  return moment.tz(timezone).add(dayOffset, 'days').hour(hour).startOf('hour').valueOf();
}

/** Writes a listed complex, open daily from 09:00 to 23:00, with no pitch or slot. */
export async function seedComplex({ id = createId(), ...fields } = {}) {
  const complex = {
    id,
    name: `Arena ${id.slice(0, 6)}`,
    address: '12 Quai de la Loire',
    city: 'Paris',
    lat: 48.8841,
    lng: 2.3722,
    timezone: 'Europe/Paris',
    currency: 'EUR',
    phoneNumber: '+33 1 99 00 12 34',
    managerId: createId(),
    isPartner: false,
    pointsPerMatch: 10,
    pointsForFreeGame: 50,
    slotTemplate: {
      slotDurationMinutes: 60,
      weeklyHours: [1, 2, 3, 4, 5, 6, 7].map(weekday => ({
        weekday,
        opensAt: '09:00',
        closesAt: '23:00',
      })),
    },
    closures: [],
    minPrice: 80,
    isListed: true,
    ...fields,
  };
  await getFirestore().doc(`complexes/${id}`).set(complex);
  return complex;
}

export async function seedPitch({ complex, id = createId(), ...fields }) {
  const pitch = {
    id,
    complexId: complex.id,
    name: 'Pitch 1',
    pricePerSlot: 80,
    active: true,
    peakPriceRule: null,
    ...fields,
  };
  await getFirestore().doc(`pitches/${id}`).set(pitch);
  return pitch;
}

/** Writes a free slot, by default at 19:00 in three days. */
export async function seedSlot({
  complex,
  pitch,
  startsAt = getLocalTime(3, 19, complex.timezone),
  endsAt = startsAt + HOUR_MS,
  ...fields
}) {
  const slot = {
    id: `${pitch.id}_${startsAt}_${endsAt}`,
    complexId: complex.id,
    pitchId: pitch.id,
    businessDate: getCalendarDate(startsAt, complex.timezone),
    startsAt,
    endsAt,
    price: pitch.pricePerSlot,
    status: 'free',
    ...fields,
  };
  await getFirestore()
    .doc(`slots/${slot.id}`)
    .set({ ...slot, startsAt: new Date(startsAt), endsAt: new Date(endsAt) });
  return slot;
}

/** Writes a complex with `complexFields`, one pitch and one free slot. */
export async function seedBookableSlot({ startsAt, ...complexFields } = {}) {
  const complex = await seedComplex(complexFields);
  const pitch = await seedPitch({ complex });
  const slot = await seedSlot({ complex, pitch, startsAt });
  return { complex, pitch, slot };
}
