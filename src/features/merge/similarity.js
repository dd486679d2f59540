import { normalizeSearchText } from '../../utils/search';

// Comparing only the last digits ignores a country code or a trunk prefix.
const COMPARED_PHONE_DIGIT_COUNT = 9;

/** Returns `findSimilarity(other)`, which gives "email", "phone", "name" or undefined. */
export function buildSimilarityFinder(record, getName) {
  function getIdentifiers(candidate) {
    return {
      email: candidate.email?.toLowerCase(),
      phone: candidate.phone?.replace(/\D/g, '').slice(-COMPARED_PHONE_DIGIT_COUNT),
      name: normalizeSearchText(getName(candidate)),
    };
  }

  const identifiers = getIdentifiers(record);

  return function findSimilarity(other) {
    const otherIdentifiers = getIdentifiers(other);
    return Object.keys(identifiers).find(
      (key) => identifiers[key] && identifiers[key] === otherIdentifiers[key],
    );
  };
}
