import { getContractSchema } from '../../api/validation';

/**
 * @typedef {import('../../api/schema').components['schemas']['MailDetails']} MailDetails
 * @typedef {{ to?: string[], cc?: string[] }} Recipients Without `to`, the record's person gets it.
 */

export const MAX_ADDRESS_COUNT = getContractSchema('MessageCcAddresses').maxItems;

function getDomain(address) {
  return address.split('@').at(-1);
}

/** Leaves out repeats, `excludedAddresses` and the workspace's addresses on this server. */
function listOtherAddresses(addresses, excludedAddresses, { supportAddress }) {
  return [...new Set(addresses)]
    .filter((address) => address && !excludedAddresses.includes(address))
    .filter((address) => getDomain(address) !== getDomain(supportAddress))
    .slice(0, MAX_ADDRESS_COUNT);
}

/** @param {Recipients} recipients */
export function listToAddresses({ to }, person) {
  return to ?? (person?.email ? [person.email.toLowerCase()] : []);
}

/**
 * Lists who gets a ticket's reply besides its contact, as the server does by default.
 * @param {MailDetails[]} mails The ticket's emails, newest first.
 */
export function listParticipants(mails, contact, workspace) {
  const mail = mails.find(({ participants, isAutomated }) => participants || !isAutomated);
  const addresses = mail?.participants ?? mail?.cc ?? [];
  return listOtherAddresses(addresses, listToAddresses({}, contact), workspace);
}

/** Lists the people of `mails` whom a member may want to add. Forged mail suggests nobody. */
export function listSuggestedAddresses(mails, workspace) {
  const addresses = mails
    .filter(({ isAutomated, authentication }) => !isAutomated && authentication !== 'failed')
    .flatMap(({ address, otherTo = [], cc }) => [address, ...otherTo, ...cc]);
  return listOtherAddresses(addresses, [], workspace);
}

/**
 * A reply goes to the author of the received `mail`, and to the others of its conversation.
 * @param {MailDetails} mail
 * @returns {Recipients}
 */
export function buildReplyRecipients(mail, workspace) {
  const { participants = [], otherTo = [], cc } = mail;
  const address = mail.replyTo ?? mail.address;
  if (!address || mail.authentication === 'failed') {
    return { cc: participants };
  }
  // Whoever sends in another person's name does not choose who reads the answer to that person.
  const listedAddresses = mail.replyTo || mail.via ? [] : [...otherTo, ...cc];
  return {
    to: [address],
    cc: listOtherAddresses([...listedAddresses, ...participants], [address], workspace),
  };
}
