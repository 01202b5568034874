import { parseCoordinate, parseCoordinatePair } from './coordinates.js';

it.each([
  '48.8566, 2.3522',
  '48.8566,2.3522',
  ' 48.8566   2.3522\n',
  '48,8566 2,3522',
  '48,8566, 2,3522',
  '48,8566;2,3522',
  '(48.8566, 2.3522)',
  '48.8566° N, 2.3522° E',
  `48°51'23.76"N 2°21'07.92"E`,
  'https://maps.example.com/place/Arena/@48.8566,2.3522,15z',
  'geo:48.8566,2.3522',
])('parses the pair %j', text => {
  expect(parseCoordinatePair(text)).toEqual({ lat: 48.8566, lng: 2.3522 });
});

it.each(['-34.87, -56.11', '\u221234,87 \u221256,11', '34.87 S 56.11 W'])(
  'parses the southern and western pair %j',
  text => {
    expect(parseCoordinatePair(text)).toEqual({ lat: -34.87, lng: -56.11 });
  },
);

it.each(['48,8566', '48.8566', 'Paris', ''])('returns no pair for %j', text => {
  expect(parseCoordinatePair(text)).toBeNull();
});

it('parses a single coordinate with a decimal comma', () => {
  expect(parseCoordinate(' 48,8566 ')).toBe(48.8566);
});

it.each(['', 'north', '48.85.66'])('returns no coordinate for %j', text => {
  expect(parseCoordinate(text)).toBeNull();
});
