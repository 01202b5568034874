import getCurrencySymbol from 'currency-symbol-map';
import moment from 'moment-timezone';

export { getCurrencySymbol };

export function getCurrencyCodes() {
  return Object.keys(getCurrencySymbol.currencySymbolMap);
}

/** Returns the zones that countries use, without the database's aliases, in alphabetical order. */
export function getCountryTimezones() {
  const timezones = moment.tz.countries().flatMap(country => moment.tz.zonesForCountry(country));
  return [...new Set(timezones)].sort();
}
