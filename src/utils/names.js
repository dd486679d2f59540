function splitWords(name) {
  return name.trim().split(/\s+/);
}

function getFirstCharacter(word) {
  return [...word][0] ?? '';
}

export function getFirstName(name) {
  return splitWords(name)[0];
}

export function getInitials(name) {
  const [firstWord, ...otherWords] = splitWords(name);
  return [firstWord, ...otherWords.slice(-1)].map(getFirstCharacter).join('').toUpperCase();
}

/** "Maya Okafor" becomes "Maya O." */
export function abbreviateName(name) {
  const [firstWord, ...otherWords] = splitWords(name);
  return otherWords.length > 0
    ? `${firstWord} ${getFirstCharacter(otherWords.at(-1))}.`
    : firstWord;
}
