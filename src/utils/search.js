const PHONE_NUMBER_PATTERN = /^[\s()+./-]*\d[\d\s()+./-]*$/;

// As on the server, so that a list and its export have the same records.
const PREFIX_TERM_PATTERN = /^[a-z]{1,2}$/;

// Letters that Unicode does not decompose, mapped as the server's search maps them.
const BASE_LETTERS = {
  ß: 'ss',
  æ: 'ae',
  ð: 'd',
  ø: 'o',
  þ: 'th',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  œ: 'oe',
  '’': "'",
};

const PRINTABLE_ASCII_PATTERN = /^[ -~]*$/;

export function normalizeSearchText(text) {
  // Most text has no accents, and on Hermes `normalize` is a call into the operating system.
  if (PRINTABLE_ASCII_PATTERN.test(text)) {
    return text.toLowerCase();
  }
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæðøþđıłœ’]/g, (letter) => BASE_LETTERS[letter]);
}

function extractDigits(text) {
  return text.replace(/\D/g, '');
}

/** A term of one or two Latin letters must start a word, so it includes the preceding space. */
function listSearchTerms(searchText) {
  return normalizeSearchText(searchText)
    .split(/\s+/)
    .filter(Boolean)
    .map((term) => (PREFIX_TERM_PATTERN.test(term) ? ` ${term}` : term));
}

/**
 * Returns `buildMatcher(searchText)`, whose result tells whether a record has every word, ignoring
 * case, accents and phone punctuation. Call it once for each record type: it caches by record.
 */
export function createRecordSearch(fields) {
  const textByRecord = new WeakMap();

  function getRecordText(record) {
    let text = textByRecord.get(record);
    if (text === undefined) {
      const values = fields.map((field) =>
        field === 'phone' ? extractDigits(record.phone ?? '') : record[field],
      );
      text = normalizeSearchText(` ${values.join(' ')}`);
      textByRecord.set(record, text);
    }
    return text;
  }

  return function buildMatcher(searchText) {
    const terms = listSearchTerms(searchText);
    const digits = PHONE_NUMBER_PATTERN.test(searchText) ? extractDigits(searchText) : null;

    return (record) =>
      terms.every((term) => getRecordText(record).includes(term)) ||
      (digits !== null && getRecordText(record).includes(digits));
  };
}
