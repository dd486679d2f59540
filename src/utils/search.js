import { getNationalNumber, listPhones } from './phones';

// These rules repeat the server's, in listFilters.js. The shared list cases hold both to them.

const PHONE_NUMBER_PATTERN = /^[\s()+./-]*\d[\d\s()+./-]*$/;
const PREFIX_TERM_PATTERN = /^[a-zA-ZÀ-ÖØ-öø-\u024f\u1e00-\u1eff]{1,2}$/;
const TERM_SEPARATOR_PATTERN = /\s+|(?<=[^\s,])[,，、]/;
const MAX_SEARCH_TERM_COUNT = 8;
const MIN_NATIONAL_DIGIT_COUNT = 5;

// North Americans also write their calling code without "+", as in "1-415-555-2671".
const NANP_PREFIX_PATTERN = /^1(?=\d{10}$)/;

// Characters without a Unicode decomposition, by the text that PostgreSQL's unaccent gives them.
const VARIANTS_BY_BASE_TEXT = {
  ae: 'æ',
  b: 'ɓ',
  d: 'ðđɖɗ',
  e: 'ɛ',
  f: 'ƒ',
  h: 'ħ',
  i: 'ı',
  k: 'ƙ',
  l: 'łŀ',
  n: 'ŋɲ',
  o: 'ø',
  oe: 'œ',
  ss: 'ß',
  t: 'ŧ',
  th: 'þ',
  y: 'ƴ',
  "'": '‘’ʻʼ′',
  '"': '“”″',
  '-': '‐‑‒–—−',
  '...': '…',
};

const BASE_TEXT_BY_VARIANT = Object.fromEntries(
  Object.entries(VARIANTS_BY_BASE_TEXT).flatMap(([baseText, variants]) =>
    [...variants].map((variant) => [variant, baseText]),
  ),
);

// Latin, Greek, ligatures, full-width forms and "ё". Elsewhere a mark makes another letter: й, ガ.
const DECOMPOSABLE_PATTERN = /[À-\u024f\u0370-\u03ff\u1e00-\u1fff\ufb00-\ufb06\uff01-\uff5eё]+/g;
const PRINTABLE_ASCII_PATTERN = /^[ -~]*$/;

export function normalizeSearchText(text) {
  // Most text has no accents, and on Hermes `normalize` is a call into the operating system.
  if (PRINTABLE_ASCII_PATTERN.test(text)) {
    return text.toLowerCase();
  }
  return text
    .toLowerCase()
    .replace(/[^ -~]/g, (character) => BASE_TEXT_BY_VARIANT[character] ?? character)
    .replace(DECOMPOSABLE_PATTERN, (letters) => letters.normalize('NFKD'))
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ς/g, 'σ');
}

function extractDigits(text) {
  return text.replace(/\D/g, '');
}

/** A term of one or two Latin letters must start a word, so it includes the preceding space. */
function listSearchTerms(searchText) {
  return searchText
    .split(TERM_SEPARATOR_PATTERN)
    .filter(Boolean)
    .slice(0, MAX_SEARCH_TERM_COUNT)
    .map((term) => (PREFIX_TERM_PATTERN.test(term.normalize('NFC')) ? ` ${term}` : term))
    .map(normalizeSearchText);
}

/** Every form of a number contains its national digits. A few digits are searched as typed. */
function getPhoneTerm(searchText) {
  const nationalNumber = getNationalNumber(searchText);
  return nationalNumber.length >= MIN_NATIONAL_DIGIT_COUNT
    ? nationalNumber.replace(NANP_PREFIX_PATTERN, '')
    : extractDigits(searchText);
}

/** A search field for a record's phone numbers, whose punctuation a search ignores. */
export function getPhoneDigits(record) {
  return listPhones(record).map(extractDigits).join(' ');
}

/**
 * Returns `getSearchText(record)`. Call it once for each record type: it caches by record.
 * @param {(string | ((record: object) => string))[]} fields Field names, or getters of a value.
 */
export function createSearchTextGetter(fields) {
  const textByRecord = new WeakMap();

  return function getSearchText(record) {
    if (!textByRecord.has(record)) {
      const values = fields.map((field) =>
        typeof field === 'function' ? field(record) : record[field],
      );
      textByRecord.set(record, normalizeSearchText(` ${values.join(' ')}`));
    }
    return textByRecord.get(record);
  };
}

/** Matches a record whose text has every term, ignoring case, accents and phone punctuation. */
export function buildSearchMatcher(searchText, getSearchText) {
  const terms = listSearchTerms(searchText);
  const digits = PHONE_NUMBER_PATTERN.test(searchText) ? getPhoneTerm(searchText) : null;

  return (record) =>
    terms.every((term) => getSearchText(record).includes(term)) ||
    (digits !== null && getSearchText(record).includes(digits));
}

/** Returns `buildMatcher(searchText)` for the `fields` of createSearchTextGetter. */
export function createRecordSearch(fields) {
  const getSearchText = createSearchTextGetter(fields);
  return (searchText) => buildSearchMatcher(searchText, getSearchText);
}
