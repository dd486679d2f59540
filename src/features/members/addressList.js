import { requiredEmailRule } from '../../api/validation';

const ENTRY_SEPARATOR = /[\n\r,;，；、]/;
const WORD_SEPARATOR = /[\s<>()[\]"“”:|•]+/;
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const SURROUNDING_PUNCTUATION = /^['‘’*-]+|['‘’*.!?]+$/g;

// One word that ends like a domain: an address whose "@" was mistyped.
const MISSING_AT_SIGN_PATTERN = /^\S+\.[a-z]{2,}$/;

function listCandidates(entry) {
  if (!entry.includes('@')) {
    return MISSING_AT_SIGN_PATTERN.test(entry) ? [entry] : [];
  }
  return entry
    .split(WORD_SEPARATOR)
    .filter((word) => word.includes('@'))
    .map((word) => word.replace(SURROUNDING_PUNCTUATION, '').replace(/’/g, "'"));
}

/**
 * Finds the addresses in text that was typed, or pasted from a mail header, a spreadsheet or a
 * chat. Names and other words are ignored, and each address is listed once.
 * @returns {{ emails: string[], invalidEntries: string[] }}
 */
export function parseAddressList(text) {
  const entries = text.replace(INVISIBLE_CHARACTERS, '').toLowerCase().split(ENTRY_SEPARATOR);
  const candidates = new Set(entries.flatMap((entry) => listCandidates(entry.trim())));

  const emails = [];
  const invalidEntries = [];
  for (const candidate of candidates) {
    (requiredEmailRule.isValidSync(candidate) ? emails : invalidEntries).push(candidate);
  }
  return { emails, invalidEntries };
}
