const ZERO_WIDTH_SPACE = '\u200b';

// In order of preference. Each pattern matches the position before a separator.
const BREAK_PATTERNS = [/\b(?=[@/?&#])/, /(?=[._+=])/];

function splitLongWord(word, maxLength, [pattern, ...otherPatterns]) {
  if (word.length <= maxLength || !pattern) {
    return [word];
  }
  return word.split(pattern).flatMap((part) => splitLongWord(part, maxLength, otherPatterns));
}

/**
 * Lets an email address or a URL wrap at its punctuation. The result is only for display, because
 * it has invisible characters.
 * @param {number} [maxWordLength] A word of this length fits on a line, so it stays whole.
 */
export function insertBreakOpportunities(text, maxWordLength = 24) {
  return text.replace(/\S+/g, (word) =>
    splitLongWord(word, maxWordLength, BREAK_PATTERNS).join(ZERO_WIDTH_SPACE),
  );
}
