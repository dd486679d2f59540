import { difference, uniq } from 'es-toolkit';
import { listEmails } from '../../core/people/personAddresses.js';
import { isLocalAddress } from '../mailboxes/mailboxes.js';
import { listRecentEmails } from './messageStore.js';
import { isSameSubject } from './subjects.js';

/**
 * Each received email and each member's email stores the conversation as it is after that message.
 * @typedef {object} Conversation
 * @property {string[]} participants Who gets a reply, besides the main address of the record.
 * @property {string[]} inboxAddresses The workspace's inboxes that the participants write to.
 */

// A sender chooses these addresses, so one reply must not become a mass mailing.
const MAX_ADDRESS_COUNT = 25;

/** A ticket is one thread. Any other parent has one for each subject. The newest email is first. */
export async function listThreadEmails(context, parent, subject) {
  const emails = await listRecentEmails(context, parent);
  return emails.filter(
    (email) => parent.type === 'ticket' || isSameSubject(email.mail.subject, subject),
  );
}

/** @returns {Promise<Conversation>} */
export async function loadConversation(context, parent, subject) {
  const emails = await listThreadEmails(context, parent, subject);
  const { mail } = emails.find((email) => email.mail.participants || !email.mail.isAutomated) ?? {};

  // A stored message without `participants` has only its Cc.
  const participants = mail?.participants ?? mail?.cc ?? [];
  return {
    participants: participants
      .filter((address) => !isLocalAddress(address))
      .slice(0, MAX_ADDRESS_COUNT),
    inboxAddresses: mail?.inboxAddresses ?? [],
  };
}

/**
 * Returns the conversation after `mail`. Only a participant's own mail adds to it.
 * @param {Conversation} conversation
 * @param {object} person The record's lead or contact.
 * @param {import('../parsing/mailParsing.js').ParsedMail} mail
 * @returns {Conversation}
 */
export function extendConversation(conversation, person, mail) {
  const personAddresses = listEmails(person).map((email) => email.toLowerCase());
  const isParticipant = [...personAddresses, ...conversation.participants].includes(
    mail.author.address,
  );
  const isTrusted = mail.hasTrustedAuthor || conversation.inboxAddresses.includes(mail.via);
  if (!isParticipant || !isTrusted || mail.isAutomated || mail.authentication === 'failed') {
    return conversation;
  }

  const inboxAddresses = uniq([...conversation.inboxAddresses, ...mail.inboxAddresses]);
  const addedAddresses = difference(
    [mail.author.address, ...mail.to, ...mail.cc],
    [person.email?.toLowerCase(), ...inboxAddresses],
  );
  return {
    participants: uniq([...conversation.participants, ...addedAddresses]).slice(
      0,
      MAX_ADDRESS_COUNT,
    ),
    inboxAddresses: inboxAddresses.slice(0, MAX_ADDRESS_COUNT),
  };
}
