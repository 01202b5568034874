import { formatPrice } from './money.js';

it.each([
  [80, 'EUR', '€80'],
  [62.5, 'EUR', '€62.50'],
  [1200, 'UYU', '$U\u00a01,200'],
  [1234567.89, 'GBP', '£1,234,567.89'],
])('formats %d %s as %s', (amount, currency, expectedText) => {
  expect(formatPrice(amount, currency)).toBe(expectedText);
});
