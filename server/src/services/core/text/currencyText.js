import { memoize } from 'es-toolkit';

const CURRENCY_MARKER_PATTERN =
  /^[A-Z]{0,3}\p{Sc}|\p{Sc}|^[A-Z]{3}(?=[\s\d])|(?<=[\s\d])(?:[A-Z]{3}|kr\.?|zł|Kč)$/gu;

/** Returns the currency codes and symbols in an amount: "CA$1,200" gives `['CA$']`. */
export function listCurrencyMarkers(text) {
  return text.normalize('NFKC').match(CURRENCY_MARKER_PATTERN) ?? [];
}

export function removeCurrencyMarkers(text) {
  return text.normalize('NFKC').replace(CURRENCY_MARKER_PATTERN, '').trim();
}

function normalizeMarker(marker) {
  return marker
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s.()-]/g, '');
}

function formatCurrency(currency, currencyDisplay, amount = 1) {
  const options = { style: 'currency', currency, currencyDisplay, maximumFractionDigits: 0 };
  const parts = new Intl.NumberFormat('en', options).formatToParts(amount);
  return parts.find(({ type }) => type === 'currency').value;
}

const listSpellings = memoize((currency) => {
  const symbol = formatCurrency(currency, 'narrowSymbol');
  const name = formatCurrency(currency, 'name');
  const prefixedSymbols = [0, 1, 2, 3].map((length) => currency.slice(0, length) + symbol);
  return [
    currency,
    formatCurrency(currency, 'symbol'),
    ...prefixedSymbols,
    name,
    formatCurrency(currency, 'name', 2),
    currency + name,
    name + currency,
    name + currency + symbol,
  ].map(normalizeMarker);
});

/** True when `marker` can stand for the ISO code `currency`: "$", "C$" and "cad" can for "CAD". */
export function matchesCurrency(marker, currency) {
  return listSpellings(currency).includes(normalizeMarker(marker));
}
