const PHONE_NUMBER_PATTERN = /^[\s()+./-]*\d[\d\s()+./-]*$/;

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

export function normalizeSearchText(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæðøþđıłœ’]/g, (letter) => BASE_LETTERS[letter]);
}

function extractDigits(text) {
  return text.replace(/\D/g, '');
}

/**
 * Returns `buildMatcher(searchText)`, whose result tells whether a record has every word, ignoring
 * case, accents and phone punctuation. Call it once for each record type: it caches by record.
 */
export function createRecordSearch(fields) {
  const textByRecord = new WeakMap();

  function getRecordText(record) {
    if (!textByRecord.has(record)) {
      const values = fields.map((field) =>
        field === 'phone' ? extractDigits(record.phone ?? '') : record[field],
      );
      textByRecord.set(record, normalizeSearchText(values.join(' ')));
    }
    return textByRecord.get(record);
  }

  return function buildMatcher(searchText) {
    const terms = normalizeSearchText(searchText).split(/\s+/).filter(Boolean);
    const digits = PHONE_NUMBER_PATTERN.test(searchText) ? extractDigits(searchText) : null;

    return (record) =>
      terms.every((term) => getRecordText(record).includes(term)) ||
      (digits !== null && getRecordText(record).includes(digits));
  };
}
