import getCurrencySymbol from 'currency-symbol-map';

export function getCurrencyCodes() {
  return Object.keys(getCurrencySymbol.currencySymbolMap);
}
