import { sortBy, uniq } from 'es-toolkit';

// Without regard to case, "k" also equals the Kelvin sign, and "s" the long s.
const ASCII_FRAGMENT_PATTERN = /[a-jl-rt-z0-9]+/gi;

/** Returns the LIKE pattern of a text that has `terms` in this order. */
export function buildContainsPattern(...terms) {
  return `%${terms.map((term) => term.replace(/[\\%_]/g, '\\$&')).join('%')}%`;
}

/** In a file's content, `encode(content, 'escape')` writes each byte above 127 in octal. */
function escapeBytes(bytes) {
  return bytes
    .toString('latin1')
    .replace(/[\x80-\xff]/g, (character) => `\\${character.charCodeAt(0).toString(8)}`);
}

function listEncodedForms(text) {
  return ['utf8', 'latin1']
    .filter((encoding) => Buffer.from(text, encoding).toString(encoding) === text)
    .map((encoding) => Buffer.from(text, encoding));
}

function listLikePatterns({ searchTerms }) {
  const terms = searchTerms
    .flatMap((term) => [term, term.toLowerCase(), term.toUpperCase()])
    .flatMap((term) => [term, ...listEncodedForms(term).map(escapeBytes)]);
  // PostgreSQL ignores the case of ASCII letters in every locale.
  const toAsciiLowerCase = (term) => term.replace(/[A-Z]/g, (letter) => letter.toLowerCase());
  return uniq(terms.map(toAsciiLowerCase)).map((term) => buildContainsPattern(term));
}

/** Several times faster than lower() in a Unicode locale. */
export function buildAsciiLowerSql(textSql) {
  return `lower(${textSql} COLLATE "C")`;
}

/**
 * Lists LIKE patterns, longest first, that buildAsciiLowerSql of any mention of `value` matches, in
 * every case and encoding. For a name in another script, the only pattern matches any text.
 */
export function listFragmentPatterns(value) {
  const fragments = value.match(ASCII_FRAGMENT_PATTERN) ?? [''];
  return sortBy(fragments, [({ length }) => -length]).map((fragment) =>
    buildContainsPattern(fragment.toLowerCase()),
  );
}

/**
 * Returns the `sql` and `parameters` of a condition that is true when `textColumn` mentions the
 * person, and for few other texts. The fragments are first, because they reject a text faster.
 * @param {{ person: object, redactor: object }} subject
 */
export function buildCandidateCondition(textColumn, { person, redactor }) {
  const fragmentEntries = [...person.emails, ...person.identifiers].map((value, index) => [
    `fragmentPatterns${index}`,
    listFragmentPatterns(value),
  ]);
  const fragmentConditions = fragmentEntries.map(
    ([parameterName]) => `${buildAsciiLowerSql(textColumn)} LIKE ALL($${parameterName}::text[])`,
  );

  return {
    sql: `(${[...fragmentConditions, 'false'].join(' OR ')})
      AND lower(${textColumn}) LIKE ANY(ARRAY(SELECT lower(unnest($likePatterns::text[]))))`,
    parameters: {
      ...Object.fromEntries(fragmentEntries),
      likePatterns: listLikePatterns(redactor),
    },
  };
}
