const ZERO_WIDTH_SPACE = '\u200b';
const NO_BREAK_SPACE = '\u00a0';

// A word of this length fits on a line of a small phone, so it stays whole.
const MAX_WORD_LENGTH = 24;

// In order of preference. Each pattern matches the position before a separator.
const BREAK_PATTERNS = [/\b(?=[@/?&#])/, /(?=[._+=])/];

function splitLongWord(word, [pattern, ...otherPatterns]) {
  if (word.length <= MAX_WORD_LENGTH || !pattern) {
    return [word];
  }
  return word.split(pattern).flatMap((part) => splitLongWord(part, otherPatterns));
}

/**
 * Lets an email address or a URL wrap at its punctuation. The result is only for display, because
 * it has invisible characters.
 */
export function insertBreakOpportunities(text) {
  return text.replace(/\S+/g, (word) => splitLongWord(word, BREAK_PATTERNS).join(ZERO_WIDTH_SPACE));
}

/** Lets a domain or an email address of any length wrap, where it has less room than a line. */
export function insertDomainBreaks(text) {
  return text.replace(/[@.]/g, `${ZERO_WIDTH_SPACE}$&`);
}

/** Makes "11 unresolved · 2 overdue" wrap before its second count instead of after it. */
export function bindCountsToLabels(text) {
  return text.replace(/(· \S+) /g, `$1${NO_BREAK_SPACE}`);
}

/** Keeps a short phrase, such as "Owner Maya O.", on one line. */
export function preventLineBreaks(text) {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}
