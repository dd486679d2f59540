import { capitalize, escapeRegExp, uniq, upperFirst } from 'es-toolkit';

// Scripts without case can lack spaces between words, so their letters do not continue a word.
const LETTER = String.raw`[\p{Ll}\p{Lu}]`;
const WORD_CHARACTER = String.raw`[\p{Ll}\p{Lu}\p{N}_]`;
const CAPITALIZED_WORD = String.raw`\p{Lu}\p{Ll}{1,30}`;

const OUTSIDE_ADDRESS = String.raw`(?![\w.+-]{0,64}@)(?<!@[\w.-]{0,128})`;
const BEFORE_FILE_EXTENSION = String.raw`(?=([ _-][\w-]{0,64})?\.[a-z]{3,4}\b)`;
const SALUTATIONS = 'Dear|Dr|Frau|Hello|Herr|Hi|Miss|Mr|Mrs|Ms|Mx|Prof';

// It matches nothing.
const EMPTY_PATTERN = '(?!)';

export function splitWords(text) {
  return text.split(/[\s,]+/).filter(Boolean);
}

export function listEmailForms(email) {
  return [email, encodeURIComponent(email)];
}

/** Matches "ann@x.com", but not the end of "jo.ann@x.com" or the start of "ann@x.com.au". */
export function buildEmailPattern(email) {
  const alternatives = listEmailForms(email).map(escapeRegExp).join('|');
  return `(?<!${WORD_CHARACTER}[.+'-]?)(?:${alternatives})(?![.-]?${WORD_CHARACTER})`;
}

function addWordBoundaries(alternatives) {
  return `(?<!${WORD_CHARACTER})(?:${alternatives.join('|')})(?!${WORD_CHARACTER})`;
}

/** Spares "Mary-Ann Lee" and "Ann Lee-Park" for the name "Ann Lee". */
function excludeDoubleNames(pattern) {
  return `(?<!${LETTER}-)${pattern}(?!-${LETTER})`;
}

/** Matches the words with any spacing, and two words also as in "Raman, Priya". */
export function buildPhrasePattern(text) {
  const words = splitWords(text).map(escapeRegExp);
  const forms = [words.join(String.raw`[\s,]+`)];
  if (words.length === 2) {
    forms.push(words.toReversed().join(String.raw`,\s*`));
  }
  return excludeDoubleNames(addWordBoundaries(forms));
}

/** Matches the name in "Priya_Raman_CV.pdf" and "offer-priya-raman.docx". */
export function buildFileNamePattern(text) {
  const form = splitWords(text).map(escapeRegExp).join('[ _-]');
  return String.raw`(?<![\p{L}\p{N}])${form}${BEFORE_FILE_EXTENSION}${OUTSIDE_ADDRESS}`;
}

/** Matches a word only as a name is written, which spares "will" and "green". */
export function buildWordPattern(word) {
  const forms = uniq([upperFirst(word), capitalize(word), word.toUpperCase()]);
  return addWordBoundaries(forms.map(escapeRegExp));
}

/** Like buildWordPattern, but not inside another name, such as "Priya Shah" or "Raman Freight". */
export function buildStandaloneWordPattern(word) {
  return `${excludeDoubleNames(buildWordPattern(word))}(?! ${CAPITALIZED_WORD})${OUTSIDE_ADDRESS}`;
}

/** Like buildStandaloneWordPattern, and matches in "Ms Raman" but not in "Anil Raman". */
export function buildLastNamePattern(word) {
  return `(?<!(?!(?:${SALUTATIONS}) )${CAPITALIZED_WORD} )${buildStandaloneWordPattern(word)}`;
}

export function compilePatterns(patterns, flags) {
  // The longest alternative comes first, so that no remainder of it stays.
  const alternatives = patterns.toSorted((first, second) => second.length - first.length);
  return new RegExp([...alternatives, EMPTY_PATTERN].join('|'), flags);
}
