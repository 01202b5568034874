import getCurrencySymbol from 'currency-symbol-map';

export function toMinorUnits(amount) {
  return Math.round(amount * 100);
}

export function fromMinorUnits(minorUnits) {
  return minorUnits / 100;
}

/** Returns "€80", "€62.50" or "$U 1,200". */
export function formatPrice(amount, currency) {
  const symbol = getCurrencySymbol(currency) ?? currency;
  const separator = /[A-Za-z.]$/.test(symbol) ? '\u00a0' : '';
  const digits = amount.toFixed(Number.isInteger(amount) ? 0 : 2);
  return symbol + separator + digits.replace(/\B(?=(\d{3})+(?!\d))/g, ',');
}
