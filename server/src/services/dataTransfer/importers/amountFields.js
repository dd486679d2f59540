import { matchesSchema } from '../../core/records/contractSchemas.js';
import { listCurrencyMarkers, matchesCurrency } from '../../core/text/currencyText.js';
import { addError } from '../importRows/entryIssues.js';
import { isMissingValue } from '../importRows/rowEntries.js';
import { splitWords } from './headerAliases.js';

const CURRENCY_CODES = Intl.supportedValuesOf('currency');

// Matches the currency of "Amount (EUR)" and "Value €".
const HEADER_MARKER_PATTERN = /[A-Z]{0,3}\p{Sc}|\b[A-Z]{3}\b/gu;

const amountFormatter = new Intl.NumberFormat('en-US', {
  useGrouping: false,
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});

export const CURRENCY_FIELD = {
  aliases: splitWords('currency currencycode currencyisocode currencyofvalue amountcurrency'),
  splitCell: (text) => (isMissingValue(text) ? [] : [text]),
};

function listHeaderMarkers(header) {
  const markers = header.match(HEADER_MARKER_PATTERN) ?? [];
  return markers.filter((marker) => /\p{Sc}/u.test(marker) || CURRENCY_CODES.includes(marker));
}

/**
 * Returns the decimal string of the number field `field`, or undefined without a value. It rejects
 * the row when the cell, its header or the field `currency` names another currency than `currency`.
 */
export function readAmount(entry, field, currency) {
  const { values, sources } = entry;
  if (values[field] === undefined) {
    return undefined;
  }

  const amount = amountFormatter.format(values[field] || 0);
  const { column, value } = sources[field];
  const markers = [...listCurrencyMarkers(value), ...listHeaderMarkers(column), values.currency];
  const otherCurrency = markers.find((marker) => marker && !matchesCurrency(marker, currency));

  if (otherCurrency && values[field] !== 0) {
    entry.errors.push({ code: 'CURRENCY_MISMATCH', column, value: otherCurrency });
  } else if (!matchesSchema('Amount', amount)) {
    addError(entry, 'INVALID_AMOUNT', field);
  }
  return amount;
}
