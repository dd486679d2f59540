import { t } from 'i18next';
import { getNumberFormatter } from './intlFormatters';
import { getDecimalSeparator } from './numbers';

const MAX_PRICE_DIGIT_COUNT = 4;

const COMPACT_SCALES = [
  { divisor: 1e9, suffixKey: 'numberSuffixes.billion' },
  { divisor: 1e6, suffixKey: 'numberSuffixes.million' },
  { divisor: 1e3, suffixKey: 'numberSuffixes.thousand' },
];

/** Shows decimals only when the amount and the currency both have them. */
export function formatMoney(amount, currency, locale) {
  const value = Number(amount);
  const digitOptions = Number.isInteger(value)
    ? { minimumFractionDigits: 0, maximumFractionDigits: 0 }
    : {};
  return getNumberFormatter({ style: 'currency', currency, ...digitOptions }, locale).format(value);
}

/** Always shows decimals: `digitCount` of them, else as many as the phone knows for `currency`. */
export function formatExactMoney(amount, currency, digitCount) {
  const digitOptions =
    digitCount === undefined
      ? {}
      : { minimumFractionDigits: digitCount, maximumFractionDigits: digitCount };
  const options = { style: 'currency', currency, ...digitOptions };
  return getNumberFormatter(options).format(Number(amount));
}

/** A unit price can have more decimals than its currency. */
export function formatUnitPrice(price, currency) {
  const options = { style: 'currency', currency, maximumFractionDigits: MAX_PRICE_DIGIT_COUNT };
  return getNumberFormatter(options).format(Number(price));
}

function findCompactScale(amount) {
  const roundedAmount = Number(Number(amount).toPrecision(3));
  return COMPACT_SCALES.find(({ divisor }) => roundedAmount >= divisor);
}

/** "126k" or "1.2M", for a chart that has no room for a currency. */
export function formatCompactNumber(amount) {
  const scale = findCompactScale(amount);
  const value = amount / (scale?.divisor ?? 1);
  const text = getNumberFormatter({ maximumFractionDigits: value < 10 ? 1 : 0 }).format(value);
  return scale ? text + t(scale.suffixKey) : text;
}

/** "$126k" or "$1.2M", for chart labels. Hermes on iOS has no compact notation. */
export function formatCompactMoney(amount, currency, locale) {
  const scale = findCompactScale(amount);
  if (!scale) {
    return formatMoney(Math.round(amount), currency, locale);
  }

  const value = amount / scale.divisor;
  const digitOptions = { minimumFractionDigits: 0, maximumFractionDigits: value < 10 ? 1 : 0 };
  return getNumberFormatter({ style: 'currency', currency, ...digitOptions }, locale)
    .format(value)
    .replace(/^.*\p{Nd}/u, (textToLastDigit) => textToLastDigit + t(scale.suffixKey));
}

/** Converts an API amount such as "1400.50" to the text of an input field. */
export function formatAmountInput(amount, locale) {
  return amount.replace(/\.0+$/, '').replace('.', getDecimalSeparator(locale));
}

/**
 * Converts typed text to an API amount, or returns null when it is not a clear amount. A final
 * separator with one or two digits is the decimal separator in any locale. The locale's decimal
 * separator never counts as grouping on its own, so "1.400" is refused where it could mean 1.4.
 */
export function parseAmountInput(text, locale) {
  const match = /^([\d.,]*?)(?:([.,])(\d{0,2}))?$/.exec(text.replace(/[\s'’]/g, ''));
  if (!match || !/\d/.test(text)) {
    return null;
  }

  const [, integerPart, decimalSeparator = getDecimalSeparator(locale), fraction = ''] = match;
  const groups = integerPart.split(decimalSeparator === ',' ? '.' : ',');
  if (!/^(\d*|[1-9]\d{0,2}( \d{2,3})* \d{3})$/.test(groups.join(' '))) {
    return null;
  }
  return `${groups.join('').replace(/^0+/, '') || '0'}.${fraction.padEnd(2, '0')}`;
}
