import { parsePrice } from './parsePrice.js';

it.each([
  ['62,50', 62.5],
  ['62.5', 62.5],
  [' 62.50 ', 62.5],
  ['€62', 62],
  ['62,50 €', 62.5],
  ['62 eur', 62],
  ['1 200', 1200],
  ['1,200.50', 1200.5],
  ['1.200,50', 1200.5],
  ['1,200,000', 1_200_000],
  ['80.', 80],
  ['0', 0],
])('parses %j as %d', (text, price) => {
  expect(parsePrice(text)).toEqual({ price });
});

it.each(['1,200', '1.200'])('offers both readings of the ambiguous %j', text => {
  expect(parsePrice(text)).toEqual({ errorMessage: 'Type 1200 or 1.20.' });
});

it('names the decimal limit for 62.5051', () => {
  expect(parsePrice('62.5051')).toEqual({ errorMessage: 'Use at most two decimals.' });
});

it.each(['', 'free', '-5', '8O', '1e3', '6 2', '1,2,3', '1,200,50'])('rejects %j', text => {
  expect(parsePrice(text)).toEqual({ errorMessage: 'Enter a price such as 80 or 62.50.' });
});
