import { partition } from 'es-toolkit';
import { extractPhoneNumber } from '../../core/text/phoneNumbers.js';
import { matchesSchema } from '../../core/records/contractSchemas.js';
import { MULTI_VALUE_SEPARATOR, splitListItems } from '../../core/text/spreadsheetText.js';
import { addError } from '../importRows/entryIssues.js';
import { isMissingValue } from '../importRows/rowEntries.js';
import {
  ADDRESS_FIELD,
  buildCreatedAtField,
  buildSourceIdField,
  NOTE_FIELD,
  readAddress,
  ROUNDED_NUMBER_PATTERN,
  TAGS_FIELD,
} from './commonFields.js';
import { HEADER_ALIASES, splitWords } from './headerAliases.js';
import { OPT_OUT_FIELDS } from './optOutFields.js';

// The main address and the limit of `otherEmails` or `otherPhones`.
const MAX_ADDRESS_COUNT = 51;

const EMAIL_SEPARATOR_PATTERN = /:::|[,;\n]/;
const NAMED_EMAIL_PATTERN = /<([^<>]+)>/g;

// HubSpot writes an associated contact as "Priya Raman (priya@example.com)".
const NAME_WITH_EMAIL_PATTERN = /^(?<name>[^(]*?) ?\((?<email>[^\s()]+)\)/;

function splitEmails(text) {
  const namedEmails = [...text.matchAll(NAMED_EMAIL_PATTERN)].map(([, email]) => email);
  const emails = namedEmails.length > 0 ? namedEmails : text.split(EMAIL_SEPARATOR_PATTERN);
  return emails
    .map((email) => email.trim().replace(/^mailto:/i, ''))
    .filter((email) => !isMissingValue(email));
}

function normalizePhones(texts) {
  return texts
    .map((text) => extractPhoneNumber(text)?.text ?? text.trim())
    .filter((text) => !isMissingValue(text));
}

export const EMAIL_FIELD = {
  aliases: HEADER_ALIASES.email,
  isRepeatable: true,
  splitCell: splitEmails,
};

export const PHONE_FIELD = {
  aliases: HEADER_ALIASES.phone,
  isRepeatable: true,
  splitCell: (text) => normalizePhones(text.split(MULTI_VALUE_SEPARATOR)),
};

/** @type {Record<string, import('./importers.js').ImportField>} Shared by leads and contacts. */
export const PERSON_FIELDS = {
  firstName: { aliases: HEADER_ALIASES.firstName, isIdentifying: true },
  lastName: { aliases: HEADER_ALIASES.lastName, isIdentifying: true },
  email: { ...EMAIL_FIELD, isIdentifying: true },
  phone: { ...PHONE_FIELD, isIdentifying: true },
  company: { aliases: HEADER_ALIASES.company, isIdentifying: true },
  // Beside "Job Title", Outlook's "Title" is the honorific.
  jobTitle: { aliases: HEADER_ALIASES.jobTitle, fallbackAliases: ['title'] },
  address: ADDRESS_FIELD,
  otherEmails: {
    ...EMAIL_FIELD,
    aliases: splitWords('otheremail otheremails secondaryemail additionalemailaddresses'),
  },
  otherPhones: {
    aliases: ['otherphones'],
    isRepeatable: true,
    splitCell: (text) => normalizePhones(splitListItems(text)),
  },
  ...OPT_OUT_FIELDS,
  tags: TAGS_FIELD,
  note: NOTE_FIELD,
  createdAt: buildCreatedAtField('personcreated leadcreated'),
  sourceId: buildSourceIdField('leadid contactid personid'),
};

/** Lists the row's valid email addresses, the main one first. */
export function listEntryEmails({ values: { email = [], otherEmails = [] } }) {
  return [...email, ...otherEmails].filter((address) => matchesSchema('Email', address));
}

function keepUnusedAddresses(entry, source, addresses) {
  entry.unusedValues = entry.unusedValues.concat(
    addresses.map((value) => ({ name: source.column, value })),
  );
}

/** An invalid main address rejects the row. Any other one is kept in the note. */
export function readEmails(entry) {
  const { email = [], otherEmails = [] } = entry.values;
  if (email.length > 0 && !matchesSchema('Email', email[0])) {
    addError(entry, 'INVALID_EMAIL', 'email');
  }

  const emails = listEntryEmails(entry).slice(0, MAX_ADDRESS_COUNT);
  const unusedEmails = [...email, ...otherEmails].filter((text) => !emails.includes(text));
  keepUnusedAddresses(entry, entry.sources.otherEmails ?? entry.sources.email, unusedEmails);
  return { email: emails[0], otherEmails: emails.slice(1) };
}

export function readPhones(entry) {
  const { phone = [], otherPhones = [] } = entry.values;
  const source = entry.sources.phone ?? entry.sources.otherPhones;
  const [roundedPhones, phones] = partition([...phone, ...otherPhones], (text) =>
    ROUNDED_NUMBER_PATTERN.test(text),
  );

  if (roundedPhones.length > 0) {
    entry.warnings.push({ code: 'PHONE_ROUNDED', column: source.column, value: roundedPhones[0] });
  }
  keepUnusedAddresses(entry, source, [...roundedPhones, ...phones.slice(MAX_ADDRESS_COUNT)]);
  return { phone: phones[0], otherPhones: phones.slice(1, MAX_ADDRESS_COUNT) };
}

/** Returns the values of PERSON_FIELDS, except the name. */
export function readPersonValues(entry) {
  return {
    company: entry.values.company,
    jobTitle: entry.values.jobTitle,
    ...readEmails(entry),
    ...readPhones(entry),
    address: readAddress(entry),
  };
}

/** @returns {{ name?: string, email?: string }} */
export function splitContactName(text) {
  const groups = NAME_WITH_EMAIL_PATTERN.exec(text ?? '')?.groups;
  return groups && matchesSchema('Email', groups.email) ? groups : { name: text };
}
