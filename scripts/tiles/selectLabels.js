import { areBoxesOverlapping, getLabelBox } from '../../src/features/map/tileGrid/index.js';

const MIN_REPEAT_DISTANCE = 260;

function hasConflict(first, second, gap) {
  const isRepeat =
    first.text === second.text &&
    Math.hypot(first.x - second.x, first.y - second.y) < MIN_REPEAT_DISTANCE;
  return isRepeat || areBoxesOverlapping(getLabelBox(first), getLabelBox(second), gap);
}

/** Keeps each of `candidates`, in order of priority, that is `gap` pixels clear of those kept. */
export function selectLabels(candidates, gap) {
  const labels = [];
  for (const candidate of candidates) {
    if (!labels.some(label => hasConflict(label, candidate, gap))) {
      labels.push(candidate);
    }
  }
  return labels;
}
