import {
  formatInTimezone,
  getCountryTimezones,
  getCurrencyCodes,
  getCurrencySymbol,
} from '@five-side/functions/domain';
import moment from 'moment';

const COMMON_CURRENCY_CODES = ['EUR', 'GBP', 'USD', 'CHF', 'CAD', 'AUD', 'BRL', 'ARS', 'INR'];

/** Returns "Buenos Aires" for America/Argentina/Buenos_Aires. */
function getTimezoneCity(timezone) {
  return timezone.split('/').at(-1).replace(/_/g, ' ');
}

export function formatTimezone(timezone) {
  return `${getTimezoneCity(timezone)} (${formatInTimezone(Date.now(), timezone, '[UTC]Z')})`;
}

/** The zones whose clocks agree with the phone's come first. */
export function getTimezoneOptions() {
  const now = Date.now();
  const deviceOffset = moment(now).format('Z');
  return getCountryTimezones()
    .map(timezone => ({
      value: timezone,
      title: getTimezoneCity(timezone),
      subtitle: `${timezone.split('/')[0]} · ${formatInTimezone(now, timezone, '[UTC]Z · HH:mm [now]')}`,
      isLocal: formatInTimezone(now, timezone, 'Z') === deviceOffset,
    }))
    .sort((first, second) => second.isLocal - first.isLocal);
}

export function formatCurrency(code) {
  return `${code} (${getCurrencySymbol(code)})`;
}

export function getCurrencyOptions() {
  const codes = new Set([...COMMON_CURRENCY_CODES, ...getCurrencyCodes()]);
  return [...codes].map(code => ({ value: code, title: formatCurrency(code) }));
}
