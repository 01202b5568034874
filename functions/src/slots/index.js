import { createGenerateSlots } from './generateSlots.js';

export function createSlotFunctions(dependencies) {
  return { generateSlots: createGenerateSlots(dependencies) };
}
