import { matchesSearchWords, normalizeSearchText, splitSearchWords } from './text.js';

describe('normalizeSearchText', () => {
  it.each([
    ['Éléonore', 'eleonore'],
    ['E\u0301le\u0301onore', 'eleonore'],
    ['Søren', 'soren'],
    ['Łukasz', 'lukasz'],
    ['Weiß', 'weiss'],
    ['  Ana \u00a0 MARÍA ', 'ana maria'],
  ])('converts %j to %j', (text, expectedText) => {
    expect(normalizeSearchText(text)).toBe(expectedText);
  });
});

describe('matchesSearchWords', () => {
  const words = splitSearchWords('Jean-Luc O’Brien');

  it.each(['jea', 'LUC', "o'bri", 'brien jean'])('accepts the word prefixes in %j', query => {
    expect(matchesSearchWords(words, splitSearchWords(query))).toBe(true);
  });

  it('rejects a substring that does not start a word', () => {
    expect(matchesSearchWords(words, splitSearchWords('rien'))).toBe(false);
  });
});
