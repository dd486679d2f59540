import { listEmails } from '../../utils/emails';
import { getNationalNumber, listPhones } from '../../utils/phones';
import { normalizeSearchText } from '../../utils/search';

/** Returns `findSimilarity(other)`, which gives "email", "phone", "name" or undefined. */
export function buildSimilarityFinder(record, getName) {
  function getIdentifiers(candidate) {
    return {
      email: listEmails(candidate).map((email) => email.toLowerCase()),
      phone: listPhones(candidate).map(getNationalNumber).filter(Boolean),
      name: [normalizeSearchText(getName(candidate))],
    };
  }

  const identifiers = getIdentifiers(record);

  return function findSimilarity(other) {
    const otherIdentifiers = getIdentifiers(other);
    return Object.keys(identifiers).find((key) =>
      identifiers[key].some((identifier) => otherIdentifiers[key].includes(identifier)),
    );
  };
}
