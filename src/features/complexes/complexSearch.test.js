import { createComplexIndex, searchComplexIndex } from './complexSearch';

const complexes = [
  { name: 'Zénith', city: 'Lyon', lat: 45.764, lng: 4.8357 },
  { name: 'Évry', city: 'Évry-Courcouronnes', lat: 48.6239, lng: 2.4294 },
  { name: 'arena', city: 'Saint-Étienne', lat: 45.4397, lng: 4.3872 },
];
const PARIS = { lat: 48.8566, lng: 2.3522 };

function getNames(entries) {
  return entries.map(({ complex }) => complex.name);
}

it('sorts by name without a position, ignoring case and accents', () => {
  expect(getNames(createComplexIndex(complexes, null))).toEqual(['arena', 'Évry', 'Zénith']);
});

it('sorts numbers in names by value', () => {
  const numbered = ['Five 10', 'Five 2'].map(name => ({ name, city: 'Paris' }));
  expect(getNames(createComplexIndex(numbered, null))).toEqual(['Five 2', 'Five 10']);
});

it('sorts by distance from a position', () => {
  const entries = createComplexIndex(complexes, PARIS);
  expect(getNames(entries)).toEqual(['Évry', 'Zénith', 'arena']);
  expect(entries[1].distanceKm).toBeCloseTo(391.5, 0);
});

it.each([
  ['zen', ['Zénith']],
  [' ETIENNE ', ['arena']],
  ['lyon zénith', ['Zénith']],
  ['e', ['arena', 'Évry']],
  ['nith', []],
  ['', ['arena', 'Évry', 'Zénith']],
])('matches %j against the start of any word of the name or city', (searchText, expectedNames) => {
  const entries = searchComplexIndex(createComplexIndex(complexes, null), searchText);
  expect(getNames(entries)).toEqual(expectedNames);
});
