import {
  createId,
  createTestUser,
  getLocalTime,
  seedComplex,
  seedPitch,
} from '../../../dev/factories/index.js';
import { getCalendarDate, WEEKDAYS } from '../../../functions/src/domain/index.js';
import { readCollection } from '../../support/database.js';

export const COMPLEX_INPUT = {
  name: 'Canalside Arena',
  address: '12 Quai de la Loire',
  city: 'Paris',
  lat: 48.8841,
  lng: 2.3722,
  timezone: 'Europe/Paris',
  currency: 'EUR',
  isPartner: true,
  pointsPerMatch: 10,
  pointsForFreeGame: 50,
};

export const PITCH_INPUT = { name: 'Pitch 1', pricePerSlot: 80, active: true };

export function createSlotTemplate({
  opensAt = '18:00',
  closesAt = '21:00',
  slotDurationMinutes = 60,
} = {}) {
  return {
    slotDurationMinutes,
    weeklyHours: WEEKDAYS.map(weekday => ({ weekday, opensAt, closesAt })),
  };
}

/** Writes a manager, their complex (open 18:00 to 21:00) and one pitch, with no slot. */
export async function seedManagedComplex() {
  const manager = await createTestUser({ role: 'manager' });
  const complex = await seedComplex({ managerId: manager.id, slotTemplate: createSlotTemplate() });
  return { manager, complex, pitch: await seedPitch({ complex }) };
}

export function getBusinessDate(dayOffset) {
  return getCalendarDate(getLocalTime(dayOffset, 12), 'Europe/Paris');
}

export async function readDaySlots(pitchId, dayOffset = 3) {
  const slots = await readCollection('slots', {
    pitchId,
    businessDate: getBusinessDate(dayOffset),
  });
  return slots.sort((first, second) => first.startsAt - second.startsAt);
}

export function createBookingInput(slot) {
  return { matchId: createId(), slotId: slot.id, expectedPrice: slot.price, maxPlayers: 10 };
}
