import currenciesByCountry from 'country-to-currency';
import { code as findCurrency } from 'currency-codes';
import { findTimeZone } from '../../utils/timeZones';

const DEFAULT_CURRENCY = 'USD';

/** "USD · US Dollar". */
export function getCurrencyLabel(code) {
  return [code, findCurrency(code)?.currency].filter(Boolean).join(' · ');
}

/** Lists the currencies that countries use, which leaves out ISO 4217's metals and funds. */
export function listCurrencyOptions() {
  return [...new Set(Object.values(currenciesByCountry))].sort().map((code) => ({
    value: code,
    label: getCurrencyLabel(code),
  }));
}

/** The time zone identifies the country better than the language, which is often "en-US" abroad. */
export function suggestCurrency(timeZone) {
  return currenciesByCountry[findTimeZone(timeZone)?.countryCode] ?? DEFAULT_CURRENCY;
}
