/** Stands for the name of someone whose mail or social lead form did not identify them. */
export const UNKNOWN_SENDER_NAME = 'Unknown sender';

// Only a leading word is a title, because "Herr" and "Dame" are also last names.
const TITLES_PATTERN =
  /^((mr|mrs|ms|miss|mx|dr|dra|prof|professor|doctor|rev|sir|dame|herr|frau|mme|mlle|sr|sra|srta|dott|ing)(\. ?| ))+(?=\S)/i;

// A suffix follows at least two words, because "Mba" is also a last name.
const SUFFIXES_PATTERN =
  /(?<= [^ ,]+)((, ?| )(jr|sr|jnr|snr|iii|esq|ph\.?d|m\.d|mba|msc|bsc|cpa|cfa|pmp)\.?)+$/i;

// Any capitals after a whole name and a comma, as in "Ana Silva, RN".
const CREDENTIALS_PATTERN = /(?<=^[^,]+ [^,]*\p{Ll})(, ?[A-Z.]{2,6})+$/u;

// As in "Jane Doe (Acme)", "Jane Doe | Acme" and "Jane Doe - Sales".
const COMMENT_PATTERN = /\([^()]*\)| [|–—-] .*/g;

function removeAffixes(fullName) {
  return fullName
    .replace(COMMENT_PATTERN, ' ')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(TITLES_PATTERN, '')
    .replace(SUFFIXES_PATTERN, '')
    .replace(CREDENTIALS_PATTERN, '');
}

/**
 * Reads "Jane Doe" and "Doe, Jane", without titles, suffixes and comments. Every word after
 * the first belongs to the last name, and so does a single word.
 * @returns {{ firstName: string, lastName: string }}
 */
export function splitFullName(fullName) {
  const [name = '', ...givenNames] = removeAffixes(fullName).split(/ ?, ?/).filter(Boolean);
  if (givenNames.length > 0) {
    return { firstName: givenNames.join(' ').replace(TITLES_PATTERN, ''), lastName: name };
  }

  const [firstWord, ...otherWords] = name.split(' ');
  return otherWords.length === 0
    ? { firstName: '', lastName: firstWord }
    : { firstName: firstWord, lastName: otherWords.join(' ') };
}

export function joinNames({ firstName, lastName }) {
  return [firstName, lastName].filter(Boolean).join(' ');
}

/** The title of a lead in lists and notifications. Only a social lead can be anonymous. */
export function getLeadName(lead) {
  const name = joinNames(lead) || lead.company || lead.email || lead.phone;
  return !name && lead.source === 'social' ? UNKNOWN_SENDER_NAME : name;
}

/** True when `name` only repeats an address of `person`. A contact requires some name. */
export function isPlaceholderName(name, { email, phone, otherEmails = [], otherPhones = [] }) {
  return [UNKNOWN_SENDER_NAME, email, phone, ...otherEmails, ...otherPhones].some(
    (placeholder) => placeholder?.toLowerCase() === name.toLowerCase(),
  );
}

/**
 * Returns the names of a lead or contact for merge fields. None of them is ever an address.
 * @returns {{ name: string, firstName: string, lastName: string }}
 */
export function getGreetingNames(person) {
  if ('lastName' in person) {
    const [firstName, lastName] = [person.firstName, person.lastName].map((namePart) =>
      namePart && isPlaceholderName(namePart, person) ? '' : namePart,
    );
    return {
      name: joinNames({ firstName, lastName }) || person.company || '',
      firstName,
      lastName,
    };
  }

  const { name } = person;
  if (isPlaceholderName(name, person)) {
    return { name: '', firstName: '', lastName: '' };
  }
  const { firstName, lastName } = splitFullName(name);
  // "Rosa" and "Dr. Smith" are greeted as they are written.
  return firstName ? { name, firstName, lastName } : { name, firstName: name, lastName: '' };
}
