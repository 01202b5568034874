import removeAccents from 'remove-accents';

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const SURROGATES = /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g;
const WORD_SEPARATORS = /[\s\-\u2010-\u2015'\u2018\u2019"().,/&_]+/;

/**
 * Composes accents, trims, and collapses each run of white space into one space. It removes an
 * unpaired surrogate, which a truncated emoji leaves and Firestore rejects as invalid UTF-8.
 */
export function normalizeTypedText(text) {
  return text.replace(SURROGATES, '$1').normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Returns the form that searches and alphabetical sorts compare: lower case, without accents. */
export function normalizeSearchText(text) {
  const decomposedText = normalizeTypedText(text).toLowerCase().normalize('NFD');
  return removeAccents(decomposedText.replace(COMBINING_MARKS, '')).replace(/ß/g, 'ss');
}

export function splitSearchWords(text) {
  return normalizeSearchText(text).split(WORD_SEPARATORS).filter(Boolean);
}

/** True when each of `queryWords` starts one of `words`. Both come from `splitSearchWords`. */
export function matchesSearchWords(words, queryWords) {
  return queryWords.every(queryWord => words.some(word => word.startsWith(queryWord)));
}

export function getFirstName(displayName) {
  return displayName.split(' ')[0];
}

/** `formatCount(2, 'match', 'matches')` returns "2 matches". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Returns every prefix of every word, so that `array-contains` finds a word by its start. */
export function getSearchTokens(text) {
  const prefixes = splitSearchWords(text).flatMap(word => {
    const characters = [...word];
    return characters.map((_, index) => characters.slice(0, index + 1).join(''));
  });
  return [...new Set(prefixes)];
}

/** Returns the first letters of the first and last words. */
export function getInitials(displayName) {
  const letters = displayName
    .split(' ')
    .filter(Boolean)
    .map(word => [...word][0].toUpperCase());
  return letters.length > 1 ? letters[0] + letters.at(-1) : letters.join('');
}
