const ALPHANUMERIC_PATTERN = /[\p{L}\p{N}]/u;

function splitWords(name) {
  return name.trim().split(/\s+/);
}

/** Skips punctuation, such as the bracket of "(UK)". */
function getInitial(word) {
  return word.match(ALPHANUMERIC_PATTERN)?.[0] ?? [...word][0] ?? '';
}

export function getFirstName(name) {
  return splitWords(name)[0];
}

export function getInitials(name) {
  const [firstWord, ...otherWords] = splitWords(name);
  const lastWord = otherWords.findLast((word) => ALPHANUMERIC_PATTERN.test(word)) ?? '';
  return (getInitial(firstWord) + getInitial(lastWord)).toUpperCase();
}

/** "Maya Okafor" becomes "Maya O." */
export function abbreviateName(name) {
  const [firstWord, ...otherWords] = splitWords(name);
  return otherWords.length > 0 ? `${firstWord} ${getInitial(otherWords.at(-1))}.` : firstWord;
}
