import { isLocalAddress } from '../mailboxes/mailboxes.js';
import { findMemberByAddress, isBusinessAddress, isOwnInbox } from '../mailboxes/ownAddresses.js';
import { isMailerSender, readFormSubmission } from './formMail.js';
import { readForward } from './forwardedMail.js';
import { readForwardingMarks } from './forwardingMarks.js';
import { UNKNOWN_PERSON } from './mailHeaders.js';
import { AUTOMATED_MAIL_KINDS, classifyContent, classifyHeaders } from './mailKinds.js';

/**
 * Who a message is from, once groups, forwards and form mailers are taken into account.
 * @typedef {object} MailOrigin
 * @property {import('./mailHeaders.js').Person} author Who wrote the text.
 * @property {import('./mailHeaders.js').Person} customer Whom an answer goes to.
 * @property {object} customerDetails A form's `phone`, `company`, `jobTitle` and `address`.
 * @property {string | undefined} via The From address, when it is not the author's.
 * @property {boolean} hasTrustedAuthor False when anyone could have claimed this author.
 * @property {object | undefined} member The member who sent or forwarded it.
 * @property {{ remark: string } | undefined} memberForward Set when `member` forwarded it.
 * @property {string[]} inboxAddresses The addresses by which it reached the workspace.
 * @property {import('./mailKinds.js').MailKind} kind
 */

/** A logging address is secret, so it needs no SPF result and takes its owner's work aliases. */
function findSendingMember({ address }, { mailbox, memberId, authentication, ownAddresses }) {
  const member = findMemberByAddress(ownAddresses, address);
  if (mailbox !== 'log') {
    return authentication === 'unconfirmed' ? undefined : member;
  }
  const isAlias = !member && isBusinessAddress(ownAddresses, address ?? '');
  return isAlias ? ownAddresses.members.find(({ id }) => id === memberId) : member;
}

/** Returns the message as its author sent it. Only a member or an inbox rule can wrap one. */
async function unwrapMail(mail, marks, delivery) {
  const { envelopeSender, authentication, ownAddresses } = delivery;
  const { source, content } = mail;
  const { group, groupAuthor, inboxAddresses } = marks;
  const from = groupAuthor ?? content.from;
  const isFromTrusted =
    authentication !== 'failed' && (!groupAuthor || isBusinessAddress(ownAddresses, group.address));
  const member = isFromTrusted ? findSendingMember(from, delivery) : undefined;

  const isRuleForward = marks.isFromSenderRule && content.to.some(isLocalAddress);
  const forward = member || isRuleForward ? await readForward(content) : null;
  if (forward && isRuleForward) {
    return {
      content: forward.content,
      headerKind: 'personal',
      isFromTrusted: isFromTrusted && isBusinessAddress(ownAddresses, from.address ?? ''),
      inboxAddresses: [...inboxAddresses, from.address].filter(Boolean),
    };
  }

  return {
    content: forward?.content ?? { ...content, from },
    headerKind: forward ? 'personal' : classifyHeaders(source, marks, envelopeSender),
    isFromTrusted,
    inboxAddresses,
    member,
    memberForward: forward ? { remark: forward.remark } : undefined,
    isReply: !forward && Boolean(source.inReplyTo),
  };
}

/** A member's own message, which they forward afterwards, is about its first outside recipient. */
function findOutsideRecipient({ to, cc }, ownAddresses) {
  const address = [...to, ...cc].find(
    (recipient) =>
      !isOwnInbox(ownAddresses, recipient) && !findMemberByAddress(ownAddresses, recipient),
  );
  return address ? { name: '', address } : UNKNOWN_PERSON;
}

function identifyPeople(original, submission, ownAddresses) {
  const { content, inboxAddresses, memberForward } = original;
  const { from, replyTo } = content;
  if (submission?.person.address) {
    return { author: submission.person, customer: submission.person };
  }
  if (memberForward && findMemberByAddress(ownAddresses, from.address)) {
    return { author: from, customer: findOutsideRecipient(content, ownAddresses) };
  }

  const hasOwnReplyTo =
    replyTo &&
    replyTo.address !== from.address &&
    !inboxAddresses.includes(replyTo.address) &&
    !isOwnInbox(ownAddresses, replyTo.address);
  if (!hasOwnReplyTo) {
    const person = submission?.person ?? from;
    return { author: person, customer: person };
  }

  const customer = { ...replyTo, name: replyTo.name || (submission?.person.name ?? '') };
  return { author: isMailerSender(from) || !from.address ? customer : from, customer };
}

/** A visitor's submission and a member's forward are never put aside as automated. */
function classifyOriginal({ content, headerKind, memberForward }, submission, customer) {
  const kind = classifyContent(headerKind, content.subject, customer.address);
  const isFromPerson = memberForward || submission;
  return isFromPerson && AUTOMATED_MAIL_KINDS.includes(kind) ? 'uncertain' : kind;
}

/** A reply can quote a submission, and a newsletter's footer can resemble a nameless one. */
function findSubmission({ content, headerKind, isReply }, ownAddresses) {
  if (isReply || headerKind === 'auto_reply') {
    return null;
  }
  const submission = readFormSubmission(content, ownAddresses);
  return headerKind === 'bulk' && !submission?.person.name ? null : submission;
}

/** A blind copy shows the member's message as its recipients got it, even if it is a forward. */
function readBlindCopyOrigin(content, delivery) {
  const { from } = content;
  const isFromTrusted = delivery.authentication !== 'failed';
  return {
    content,
    author: from,
    customer: from,
    customerDetails: {},
    hasTrustedAuthor: isFromTrusted,
    member: isFromTrusted ? findSendingMember(from, delivery) : undefined,
    inboxAddresses: [],
    kind: 'uncertain',
  };
}

/**
 * @param {import('./mailContent.js').DecodedMail} mail
 * @param {import('./mailParsing.js').Delivery} delivery
 * @returns {Promise<MailOrigin & { content: import('./mailContent.js').MailContent }>}
 */
export async function readOrigin(mail, delivery) {
  const { mailbox, ownAddresses } = delivery;
  if (mailbox === 'log' && !mail.content.to.every(isLocalAddress)) {
    return readBlindCopyOrigin(mail.content, delivery);
  }

  const original = await unwrapMail(mail, readForwardingMarks(mail, ownAddresses), delivery);
  const { content, isFromTrusted, inboxAddresses, member, memberForward } = original;

  const submission = findSubmission(original, ownAddresses);
  const { author, customer } = identifyPeople(original, submission, ownAddresses);
  const senderAddress = mail.content.from.address ?? undefined;

  return {
    content,
    author,
    customer,
    customerDetails: submission?.details ?? {},
    via: senderAddress === author.address ? undefined : senderAddress,
    hasTrustedAuthor: isFromTrusted && author.address === content.from.address,
    member,
    memberForward,
    inboxAddresses,
    kind: classifyOriginal(original, submission, customer),
  };
}
