import { defineCallable } from '../../services/defineCallable';

export const bookSlot = defineCallable('bookSlot');
export const cancelMatch = defineCallable('cancelMatch');
