import { formatTime } from '../../functions/src/domain/index.js';

/** Returns the label of a tile in the grid of a complex in Paris. */
export function getSlotLabel({ pitch, slot }, status = 'free') {
  return `${pitch.name}, ${formatTime(slot.startsAt, 'Europe/Paris')}, ${status}`;
}
