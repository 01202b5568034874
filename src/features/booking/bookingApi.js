import { collection, doc } from 'firebase/firestore';
import { defineCallable } from '../../services/defineCallable';

export const bookSlot = defineCallable('bookSlot');
export const cancelMatch = defineCallable('cancelMatch');

export function createMatchId({ firestore }) {
  return doc(collection(firestore, 'matches')).id;
}
