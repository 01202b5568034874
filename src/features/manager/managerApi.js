import { collection, query, where } from 'firebase/firestore';
import { defineCallable } from '../../services/defineCallable';

// These callables return only after up to 16 dates of slots have been rewritten.
const REGENERATION_OPTIONS = { timeoutMs: 120_000 };

export const saveComplex = defineCallable('saveComplex', REGENERATION_OPTIONS);
export const savePitch = defineCallable('savePitch', REGENERATION_OPTIONS);
export const saveSlotTemplate = defineCallable('saveSlotTemplate', REGENERATION_OPTIONS);
export const addClosure = defineCallable('addClosure', REGENERATION_OPTIONS);
export const removeClosure = defineCallable('removeClosure', REGENERATION_OPTIONS);
export const blockSlots = defineCallable('blockSlots');
export const unblockSlots = defineCallable('unblockSlots');
export const markMatchPlayed = defineCallable('markMatchPlayed');

export function getManagedComplexesQuery(managerId) {
  return {
    key: `managedComplexes/${managerId}`,
    createQuery: firestore =>
      query(collection(firestore, 'complexes'), where('managerId', '==', managerId)),
  };
}

// The security rules accept the queries below only with their `managerId` filter.

export function getDayMatchesQuery(complex, businessDate) {
  return {
    key: `dayMatches/${complex.id}/${businessDate}`,
    createQuery: firestore =>
      query(
        collection(firestore, 'matches'),
        where('managerId', '==', complex.managerId),
        where('complexId', '==', complex.id),
        where('businessDate', '==', businessDate),
      ),
  };
}

export function getDaySlotNotesQuery(complex, businessDate) {
  return {
    key: `daySlotNotes/${complex.id}/${businessDate}`,
    createQuery: firestore =>
      query(
        collection(firestore, 'slotNotes'),
        where('managerId', '==', complex.managerId),
        where('complexId', '==', complex.id),
        where('businessDate', '==', businessDate),
      ),
  };
}

export function getUpcomingComplexMatchesQuery(complex) {
  return {
    key: `upcomingComplexMatches/${complex.id}`,
    createQuery: firestore =>
      query(
        collection(firestore, 'matches'),
        where('managerId', '==', complex.managerId),
        where('complexId', '==', complex.id),
        where('state', '==', 'upcoming'),
      ),
  };
}

export function getUpcomingPhoneBookingsQuery(complex) {
  return {
    key: `upcomingPhoneBookings/${complex.id}`,
    createQuery: firestore =>
      query(
        collection(firestore, 'slotNotes'),
        where('managerId', '==', complex.managerId),
        where('complexId', '==', complex.id),
        where('isPhoneBooking', '==', true),
        where('startsAt', '>', new Date()),
      ),
  };
}
