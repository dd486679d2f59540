import { getGreetingNames } from '../../core/people/personNames.js';

/** Returns the recipient with the `firstName` and `lastName` of its contact's name, if it has one. */
export function addContactNames(recipient) {
  if (!recipient.contactName) {
    return recipient;
  }
  const { firstName, lastName } = getGreetingNames({
    name: recipient.contactName,
    email: recipient.email,
  });
  return { ...recipient, firstName, lastName };
}
