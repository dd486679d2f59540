import { isUtf8 } from 'node:buffer';
import { isPlainObject, maxBy, partition } from 'es-toolkit';
import {
  buildEmailPattern,
  buildFileNamePattern,
  buildLastNamePattern,
  buildPhrasePattern,
  buildStandaloneWordPattern,
  buildWordPattern,
  compilePatterns,
  listEmailForms,
  splitWords,
} from './textPatterns.js';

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

/** First names that are also English words, as in "we will price it" and "due in May". */
const AMBIGUOUS_NAMES = splitWords(
  `april art august bill chance chase drew frank grace grant hope june mark max may miles pat penny
   rich rob sue will`,
);

function isAmbiguousName(word) {
  return AMBIGUOUS_NAMES.includes(word.toLowerCase());
}

/** True for "Will call", and false for "Will Call". */
function isOrdinaryPhrase(text) {
  const words = splitWords(text);
  return words.some(isAmbiguousName) && /^\p{Ll}/u.test(words.at(-1));
}

function replacePhrases(text, pattern) {
  return text.replace(pattern, (match) => (isOrdinaryPhrase(match) ? match : ERASED_TEXT));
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

function compilePersonPatterns({ emails, identifiers, details, lastNames = [] }) {
  const [phrases, words] = partition(details, (detail) => splitWords(detail).length > 1);
  const standalonePatterns = words
    .filter((word) => !isAmbiguousName(word))
    .map((word) =>
      lastNames.includes(word) ? buildLastNamePattern(word) : buildStandaloneWordPattern(word),
    );

  return {
    mentionPattern: compilePatterns(
      [
        ...emails.map(buildEmailPattern),
        ...identifiers.map(buildPhrasePattern),
        ...identifiers.map(buildFileNamePattern),
      ],
      'giu',
    ),
    phrasePattern: compilePatterns(phrases.map(buildPhrasePattern), 'giu'),
    wordPattern: compilePatterns(words.map(buildWordPattern), 'gu'),
    standaloneWordPattern: compilePatterns(standalonePatterns, 'gu'),
  };
}

/**
 * Finds and removes a person in text, in JSON values and in the bytes of text files.
 * @param {import('./personIdentity.js').Person} person
 */
export function createRedactor(person) {
  const { emails, identifiers } = person;
  const { mentionPattern, phrasePattern, wordPattern, standaloneWordPattern } =
    compilePersonPatterns(person);
  const replaceMentions = (text) => replacePhrases(text, mentionPattern);

  function isOwnAddress(value) {
    const address = value?.address ?? value?.email ?? value;
    return typeof address === 'string' && emails.includes(address.trim().toLowerCase());
  }

  /** A name can span two values, as it does in the cells of a row. */
  function isMentionedIn(value) {
    const text = listStrings(value).join(', ');
    return replaceMentions(text) !== text;
  }

  function redactText(text, namePattern) {
    return replacePhrases(replaceMentions(text), phrasePattern).replace(namePattern, ERASED_TEXT);
  }

  function redactStrings(value, redactString, key) {
    if (typeof value === 'string') {
      return redactString(value);
    }
    // A short name can occur by chance in Base64, so a file loses only the unique values.
    if (Buffer.isBuffer(value)) {
      const encoding = getEncoding(value);
      return Buffer.from(replaceMentions(value.toString(encoding)), encoding);
    }
    if (Array.isArray(value)) {
      return value
        .filter((element) => !(ADDRESS_LIST_KEYS.includes(key) && isOwnAddress(element)))
        .map((element) => redactStrings(element, redactString));
    }
    if (!isPlainObject(value)) {
      return value;
    }
    // The keys of an import's value mappings are cells of its file.
    return Object.fromEntries(
      Object.entries(value).map(([name, entry]) => [
        replaceMentions(name),
        redactStrings(entry, redactString, name),
      ]),
    );
  }

  const redactSharedText = (text) => redactText(text, standaloneWordPattern);

  return {
    isOwnAddress,
    isMentionedIn,

    /** For a value of the person's own, in which every part of their name is theirs. */
    redactOwnValue: (value) => redactStrings(value, (text) => redactText(text, wordPattern)),

    /** For a text that is about the person and about others, whose names stay whole. */
    redactSharedText,

    /** For someone else's value. It changes only the strings that mention the person. */
    redactMentions: (value) =>
      redactStrings(value, (text) => (isMentionedIn(text) ? redactSharedText(text) : text)),

    /** Every text for which isMentionedIn is true contains one of these, whatever its case. */
    searchTerms: [
      ...emails.flatMap(listEmailForms),
      ...identifiers.map((text) => maxBy(text.split(/[\s,"\\]+/), (word) => word.length)),
    ],
  };
}
