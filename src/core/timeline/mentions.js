import { normalizeSearchText } from '../../utils/search';

// An "@" inside a word belongs to an email address.
const MENTION_PATTERN = /(^|[\s(])@(\p{L}*)/gu;
const WORD_CHARACTER_PATTERN = /[\p{L}\d]/u;

function startsWithName(text, { displayName }) {
  return (
    text.startsWith(displayName) && !WORD_CHARACTER_PATTERN.test(text[displayName.length] ?? '')
  );
}

/** Lists each "@word" of `text`, with the members whose whole name stands there. */
function listMentions(text, members) {
  return [...text.matchAll(MENTION_PATTERN)].map((match) => {
    const [, separator, word] = match;
    const nameIndex = match.index + separator.length + 1;
    const matches = members.filter((member) => startsWithName(text.slice(nameIndex), member));
    const nameLength = Math.max(...matches.map(({ displayName }) => displayName.length));
    const namedMembers = matches.filter(({ displayName }) => displayName.length === nameLength);
    return { nameIndex, word, namedMembers };
  });
}

export function listMentionedMembers(text, members) {
  return [...new Set(listMentions(text, members).flatMap(({ namedMembers }) => namedMembers))];
}

/** Lists `{ member, text }` for the members who could complete the last unfinished mention. */
export function listMentionSuggestions(text, members) {
  const mention = listMentions(text, members)
    .filter(({ namedMembers }) => namedMembers.length === 0)
    .at(-1);
  if (!mention) {
    return [];
  }

  const prefix = normalizeSearchText(mention.word);
  const textBefore = text.slice(0, mention.nameIndex);
  const textAfter = text.slice(mention.nameIndex + mention.word.length) || ' ';
  return members
    .filter(({ displayName }) => ` ${normalizeSearchText(displayName)}`.includes(` ${prefix}`))
    .map((member) => ({ member, text: textBefore + member.displayName + textAfter }));
}
