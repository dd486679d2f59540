import { parseIncompletePhoneNumber, parsePhoneNumberFromString } from 'libphonenumber-js';

const MIN_DIGIT_COUNT = 5;

// Links, lead form exports and spreadsheets put these before a number.
const LABEL_PATTERN = /^(tel:|p:|')\s*/i;

// A letter, "#", "," or ";" starts an extension or a remark.
const NUMBER_PATTERN = /[+＋]?[\s(]*\p{Nd}[^a-z#,;]*/iu;

// A spreadsheet's "4.42079E+11" has lost its last digits.
const EXPONENT_PATTERN = /\de\+\d/i;

/** Returns the `text` to store and its dialable `number`, or null when `input` holds no number. */
export function extractPhoneNumber(input) {
  const text = (input ?? '').trim().replace(LABEL_PATTERN, '');
  const [numberText = ''] = text.match(NUMBER_PATTERN) ?? [];
  const number = parseIncompletePhoneNumber(numberText.normalize('NFKC'));
  if (number.replace('+', '').length < MIN_DIGIT_COUNT || EXPONENT_PATTERN.test(text)) {
    return null;
  }
  return { text, number };
}

/**
 * Reads a phone number as people write it, without guessing a country.
 * @returns {{ text: string, nationalNumber: string, callingCode: string | null } | null} `text` is
 *   the value to store. Null when `input` holds no phone number.
 */
export function readPhoneNumber(input) {
  const phoneNumber = extractPhoneNumber(input);
  if (!phoneNumber) {
    return null;
  }

  const { text, number } = phoneNumber;
  const internationalNumber = parsePhoneNumberFromString(number.replace(/^00/, '+'));
  return {
    text,
    nationalNumber: (internationalNumber?.nationalNumber ?? number).replace(/^[+0]+/, ''),
    callingCode: internationalNumber?.countryCallingCode ?? null,
  };
}

/** Removes a calling code without "+" and a trunk prefix, which only the country identifies. */
function getNationalNumber({ nationalNumber, callingCode }, defaultCallingCode) {
  if (callingCode || !defaultCallingCode) {
    return nationalNumber;
  }
  return parsePhoneNumberFromString(nationalNumber, { defaultCallingCode })?.nationalNumber;
}

/** A number without a calling code is read in the country of the other. */
export function isSamePhoneNumber(firstText, secondText) {
  if (firstText === secondText) {
    return Boolean(firstText);
  }

  const first = readPhoneNumber(firstText);
  const second = readPhoneNumber(secondText);
  if (!first || !second) {
    return false;
  }
  if (first.callingCode && second.callingCode && first.callingCode !== second.callingCode) {
    return false;
  }
  return (
    first.nationalNumber === second.nationalNumber ||
    getNationalNumber(first, second.callingCode) === getNationalNumber(second, first.callingCode)
  );
}
