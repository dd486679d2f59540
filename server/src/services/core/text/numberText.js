import { removeCurrencyMarkers } from './currencyText.js';

const NEGATIVE_PATTERN = /^[-−](.+)$|^\((.+)\)$|^(.+\d)-$/;

// A spreadsheet's accounting format shows zero as "$ -".
const ACCOUNTING_ZERO_PATTERN = /^[-–]$/;

// Groups of two digits are the Indian style, as in 12,34,567.
const FORMAT_BY_DECIMAL_SEPARATOR = {
  point: {
    pattern: /^(\d*|[1-9]\d{0,2}([,\s'’]\d{2,3})*[,\s'’]\d{3})(\.\d*)?(e[+-]?\d+)?$/i,
    groupSeparators: /[,\s'’]/g,
  },
  comma: {
    pattern: /^(\d*|[1-9]\d{0,2}([.\s'’]\d{2,3})*[.\s'’]\d{3})(,\d*)?(e[+-]?\d+)?$/i,
    groupSeparators: /[.\s'’]/g,
  },
};

/**
 * Returns the number that `text` spells under each decimal separator that fits it: "1.234" gives
 * `{ point: 1.234, comma: 1234 }`, and "1.234,50 €" gives `{ comma: 1234.5 }`.
 */
export function listNumberReadings(text) {
  const signedText = removeCurrencyMarkers(text);
  if (ACCOUNTING_ZERO_PATTERN.test(signedText) && signedText !== text.trim()) {
    return { point: 0, comma: 0 };
  }

  const negativeMatch = NEGATIVE_PATTERN.exec(signedText);
  const digits = (negativeMatch?.slice(1).find(Boolean) ?? signedText.replace(/^\+/, '')).trim();

  const readings = {};
  for (const [separator, format] of Object.entries(FORMAT_BY_DECIMAL_SEPARATOR)) {
    if (!format.pattern.test(digits)) {
      continue;
    }
    const magnitude = parseFloat(digits.replace(format.groupSeparators, '').replace(',', '.'));
    if (Number.isFinite(magnitude)) {
      readings[separator] = negativeMatch ? -magnitude : magnitude;
    }
  }
  return readings;
}

/** A fourth decimal stops 1.234 from being read as a number with a thousands separator. */
export function formatUnambiguousNumber(value) {
  return String(value).replace(/\.\d{3}$/, '$&0');
}
