import { uniqWith } from 'es-toolkit';
import { isSamePhoneNumber } from '../text/phoneNumbers.js';

/** The limit of `otherEmails` and of `otherPhones`. */
const MAX_OTHER_ADDRESS_COUNT = 50;

function isSameEmail(firstEmail, secondEmail) {
  return firstEmail.toLowerCase() === secondEmail.toLowerCase();
}

/** Lists the email addresses of a lead or contact, the main one first. */
export function listEmails({ email, otherEmails = [] }) {
  return [email, ...otherEmails].filter(Boolean);
}

/** Lists the phone numbers of a lead or contact, the main one first. */
export function listPhones({ phone, otherPhones = [] }) {
  return [phone, ...otherPhones].filter(Boolean);
}

function listOtherAddresses(mainAddress, addresses, isSameAddress) {
  return uniqWith(addresses, isSameAddress)
    .filter((address) => !mainAddress || !isSameAddress(address, mainAddress))
    .slice(0, MAX_OTHER_ADDRESS_COUNT);
}

/** Returns `{ otherEmails, otherPhones }`: each address of `people` once, except the main ones. */
export function collectOtherAddresses({ email, phone }, people) {
  return {
    otherEmails: listOtherAddresses(email, people.flatMap(listEmails), isSameEmail),
    otherPhones: listOtherAddresses(phone, people.flatMap(listPhones), isSamePhoneNumber),
  };
}

/** Returns `values` with the other addresses that `person` has after them, without repeats. */
export function removeRepeatedAddresses(values, person = {}) {
  const nextPerson = { ...person, ...values };
  return { ...values, ...collectOtherAddresses(nextPerson, [nextPerson]) };
}
