import { pick } from 'es-toolkit';
import { findLeadField } from '../../core/people/leadFieldNames.js';
import { joinNames } from '../../core/people/personNames.js';
import { truncateName } from '../../core/records/normalization.js';
import { getDomain, isBusinessAddress, isOwnInbox } from '../mailboxes/ownAddresses.js';
import { extractAddresses } from './mailHeaders.js';
import { isUnattendedAddress } from './mailKinds.js';

const MAX_LINE_COUNT = 100;
const DETAIL_FIELDS = ['phone', 'company', 'jobTitle', 'address'];

const MAILER_ADDRESS_PATTERN =
  /(^|[-_.+])((web|[ck]onta[ck]t)?form(s|submit|ular|ulario|ulaire|ulier)?|website|wordpress|www(-data)?|submissions?|notifications?|mailer)([-_.+][^@]*)?@/;
const MAILER_NAME_PATTERN = /\b(website|wordpress|forms?)\b/i;
const FORM_SUBJECT_PATTERN = /\b((contact|web|[ei]nquiry) form|(form|new) (submission|entry))\b/i;

// The "From:" line of a forwarded message has its date within the next two lines.
const FORWARDED_HEADERS_PATTERN = /^from:.*\n(.*\n)?(date|sent):/im;

const ADDRESS_LINE_PATTERN = /^\p{L}[^:\t\n]{0,40}[:\t] {0,40}([^\s@]{1,64}@\S{1,255}) ?$/gmu;

const MESSAGE_LABEL_PATTERN = /^\W*(your )?(message( body)?|comments?|[ei]nquiry|question)\W*$/i;

/** True when the sender's name or address is that of a program that mails on a person's behalf. */
export function isMailerSender({ name, address }) {
  return (
    MAILER_NAME_PATTERN.test(name) ||
    (address !== null && (MAILER_ADDRESS_PATTERN.test(address) || isUnattendedAddress(address)))
  );
}

function splitLine(line) {
  const [label, ...valueParts] = line.split(/[:\t]/);
  const value = valueParts.join(':').replace(/^[\s*]+/, '');
  const isSenderLine = /^from$/i.test(label);
  return { label, field: isSenderLine ? 'from' : findLeadField(label), value };
}

/** Reads "Label: value" lines, and labels whose value is on the next line. The first one counts. */
function readLabelledValues(text) {
  const lines = text
    .split('\n')
    .map((line) => truncateName(line.trim()))
    .filter((line) => /[\p{L}\d]/u.test(line) && !line.startsWith('>'))
    .slice(0, MAX_LINE_COUNT);
  const entries = lines.map(splitLine);

  const values = {};
  for (const [index, { field, value }] of entries.entries()) {
    const nextEntry = entries[index + 1];
    const isNextLineValue =
      nextEntry &&
      !nextEntry.field &&
      !MESSAGE_LABEL_PATTERN.test(nextEntry.label) &&
      !/:( |$)/.test(lines[index + 1]);
    const fieldValue = value || (isNextLineValue && lines[index + 1]);
    if (field && fieldValue) {
      values[field] ??= fieldValue;
    }
  }
  return values;
}

/** Reads an address whose label is in any language, unless there are several. */
function findLabelledAddress(text) {
  const matches = [...text.matchAll(ADDRESS_LINE_PATTERN)];
  return matches.length === 1 ? matches[0][1] : undefined;
}

/** A field called "Name" holds the first name beside "Surname", and the last beside "First name". */
function joinVisitorName({ fullName = '', firstName, lastName }) {
  if (lastName) {
    return joinNames({ firstName: firstName ?? fullName, lastName });
  }
  return firstName && !fullName.split(' ').includes(firstName)
    ? joinNames({ firstName, lastName: fullName })
    : fullName;
}

/** Contact Form 7 names the visitor in a line such as "From: Cy Novak <cy@example.com>". */
function readVisitor({ from = '', email = from, ...names }) {
  const [address = null] = extractAddresses(email);
  const senderName = from.includes('@') ? from.replace(/\S*@.*/, '').trim() : '';
  return { name: joinVisitorName(names) || senderName, address };
}

/**
 * Returns the visitor whom a website's form mailer names in labelled lines, as `person`, and their
 * other `details`. Returns null for any other mail.
 * @param {import('./mailContent.js').MailContent} content
 */
export function readFormSubmission({ from, to, subject, text }, ownAddresses) {
  if (!from.address) {
    return null;
  }
  const senderDomain = getDomain(from.address);
  const isMailer = isMailerSender(from) || FORM_SUBJECT_PATTERN.test(subject);
  const isFromBusiness =
    isBusinessAddress(ownAddresses, from.address) ||
    (to.length === 1 && getDomain(to[0]) === senderDomain);
  const startsWithLabel = Boolean(splitLine(truncateName(text.split('\n', 1)[0])).field);
  if (!isMailer && !isFromBusiness && !startsWithLabel) {
    return null;
  }

  const { from: senderLine, ...values } = readLabelledValues(text);
  const isOwnMailer = isMailerSender(from) && isFromBusiness;
  if (isOwnMailer) {
    values.email ??= findLabelledAddress(text);
  }
  const hasVisitorLine = isMailer && !FORWARDED_HEADERS_PATTERN.test(text);
  const person = readVisitor({ ...values, from: hasVisitorLine ? senderLine : undefined });
  const { name, address } = person;
  if (address === from.address || (address && isOwnInbox(ownAddresses, address))) {
    return null;
  }

  // A signature or a footer also has "Email:" and "Phone:" lines, but no "Name:" line.
  const namesVisitor = name
    ? Boolean(address || isOwnMailer || (isMailerSender(from) && values.phone))
    : isMailerSender(from) && address !== null && getDomain(address) !== senderDomain;
  return namesVisitor ? { person, details: pick(values, DETAIL_FIELDS) } : null;
}
