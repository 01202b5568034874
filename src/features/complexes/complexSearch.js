import { matchesSearchWords, splitSearchWords } from '@five-side/functions/domain';
import { getDistanceKm } from './distance';
import { sortByName } from './sortByName';

/**
 * Returns `{ complex, distanceKm, words }` entries, nearest to `position` first, or by name when it
 * is null. Built once per list, so that a keystroke only compares words.
 */
export function createComplexIndex(complexes, position) {
  const entries = sortByName(complexes).map(complex => ({
    complex,
    distanceKm: position ? getDistanceKm(position, complex) : undefined,
    words: splitSearchWords(`${complex.name} ${complex.city}`),
  }));
  return position ? entries.sort((first, second) => first.distanceKm - second.distanceKm) : entries;
}

export function searchComplexIndex(entries, searchText) {
  const queryWords = splitSearchWords(searchText);
  return entries.filter(({ words }) => matchesSearchWords(words, queryWords));
}
