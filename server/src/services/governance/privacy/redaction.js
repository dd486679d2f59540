import { isUtf8 } from 'node:buffer';
import {
  capitalize,
  escapeRegExp,
  isPlainObject,
  mapValues,
  maxBy,
  uniq,
  upperFirst,
} from 'es-toolkit';

export const ERASED_TEXT = '[erased]';

/** These lists lose the person's entry, so that nothing is sent to its replacement. */
const ADDRESS_LIST_KEYS = [
  'attendees',
  'cc',
  'deferredRecipients',
  'guests',
  'otherTo',
  'participants',
  'recipientDeliveries',
  'to',
];

// Scripts without case can lack spaces between words, so their letters do not continue a word.
const WORD_CHARACTERS = String.raw`\p{Ll}\p{Lu}\p{N}_`;

// It matches nothing.
const EMPTY_PATTERN = '(?!)';

function splitWords(text) {
  return text.split(/[\s,]+/).filter(Boolean);
}

function listEmailForms(email) {
  return [email, encodeURIComponent(email)];
}

/** Matches "ann@x.com", but not the end of "jo.ann@x.com" or the start of "ann@x.com.au". */
function buildEmailPattern(email) {
  const alternatives = listEmailForms(email).map(escapeRegExp).join('|');
  return `(?<![${WORD_CHARACTERS}][.+-]?)(?:${alternatives})(?![.-]?[${WORD_CHARACTERS}])`;
}

/** Matches the words with any spacing, and two words also as in "Raman, Priya". */
function buildPhrasePattern(text) {
  const words = splitWords(text).map(escapeRegExp);
  const forms = [words.join(String.raw`[\s,]+`)];
  if (words.length === 2) {
    forms.push(words.toReversed().join(String.raw`,\s*`));
  }
  return `(?<![${WORD_CHARACTERS}])(?:${forms.join('|')})(?![${WORD_CHARACTERS}])`;
}

/** A single word counts only as a name is written, which spares "will" and "green". */
function listWordForms(word) {
  return uniq([upperFirst(word), capitalize(word), word.toUpperCase()]);
}

function compilePatterns(patterns, flags) {
  // The longest alternative comes first, so that no remainder of it stays.
  const alternatives = patterns.toSorted((first, second) => second.length - first.length);
  return new RegExp([...alternatives, EMPTY_PATTERN].join('|'), flags);
}

function getEncoding(bytes) {
  return isUtf8(bytes) ? 'utf8' : 'latin1';
}

export function listStrings(value) {
  if (Buffer.isBuffer(value)) {
    return [value.toString(getEncoding(value))];
  }
  if (Array.isArray(value)) {
    return value.flatMap(listStrings);
  }
  if (isPlainObject(value)) {
    return [...Object.keys(value), ...listStrings(Object.values(value))];
  }
  return typeof value === 'string' ? [value] : [];
}

/**
 * Finds and removes a person in text, in JSON values and in the bytes of text files.
 * @param {import('./personIdentity.js').Person} person
 */
export function createRedactor({ emails, identifiers, details }) {
  const emailPatterns = emails.map(buildEmailPattern);
  const phrases = details.filter((detail) => splitWords(detail).length > 1);
  const words = details.filter((detail) => splitWords(detail).length === 1);

  const mentionPattern = compilePatterns(
    [...emailPatterns, ...identifiers.map(buildPhrasePattern)],
    'giu',
  );
  const phrasePattern = compilePatterns(phrases.map(buildPhrasePattern), 'giu');
  const wordPattern = compilePatterns(words.flatMap(listWordForms).map(buildPhrasePattern), 'gu');

  function isOwnAddress(value) {
    const address = value?.address ?? value?.email ?? value;
    return typeof address === 'string' && emails.includes(address.trim().toLowerCase());
  }

  /** A name can span two values, as it does in the cells of a row. */
  function isMentionedIn(value) {
    return listStrings(value).join(', ').search(mentionPattern) >= 0;
  }

  /** Call it only for a value that is about the person. */
  function redactValue(value, key) {
    if (typeof value === 'string') {
      return [mentionPattern, phrasePattern, wordPattern].reduce(
        (text, pattern) => text.replace(pattern, ERASED_TEXT),
        value,
      );
    }
    // A short name can occur by chance in Base64, so a file loses only the unique values.
    if (Buffer.isBuffer(value)) {
      const encoding = getEncoding(value);
      return Buffer.from(value.toString(encoding).replace(mentionPattern, ERASED_TEXT), encoding);
    }
    if (Array.isArray(value)) {
      return value
        .filter((element) => !(ADDRESS_LIST_KEYS.includes(key) && isOwnAddress(element)))
        .map((element) => redactValue(element));
    }
    if (!isPlainObject(value)) {
      return value;
    }
    // The keys of an import's value mappings are cells of its file.
    return Object.fromEntries(
      Object.entries(value).map(([name, entry]) => [
        name.replace(mentionPattern, ERASED_TEXT),
        redactValue(entry, name),
      ]),
    );
  }

  return {
    isOwnAddress,
    isMentionedIn,
    redactValue,

    /** For a copy of someone else's record, whose own name can share a word with the person's. */
    redactMentions: (record) =>
      record &&
      mapValues(record, (value, key) => (isMentionedIn(value) ? redactValue(value, key) : value)),

    /** Every text for which isMentionedIn is true contains one of these, whatever its case. */
    searchTerms: [
      ...emails.flatMap(listEmailForms),
      ...identifiers.map((text) => maxBy(text.split(/[\s,"\\]+/), (word) => word.length)),
    ],
  };
}
