import { matchPeopleByEmail } from '../../core/people/personLookup.js';
import { toComparableText } from '../../core/records/normalization.js';
import { addWarning } from './rowEntries.js';

/** Returns the one member whose email or name is in the row's owner cell; otherwise warns. */
export function matchOwner(entry, members) {
  if (!entry.values.owner) {
    return undefined;
  }

  const ownerText = toComparableText(entry.values.owner);
  const matchingMembers = members.filter(({ email, displayName }) =>
    [email, displayName].map(toComparableText).includes(ownerText),
  );
  if (matchingMembers.length !== 1) {
    addWarning(entry, 'UNKNOWN_OWNER', 'owner');
    return undefined;
  }
  return matchingMembers[0];
}

/**
 * Returns, for each new record, the id of the stored or earlier record that it duplicates, else
 * its own id.
 * @param {{ matchKey: string | null, storedId: string | null }[]} matches One for each record.
 */
export function resolveDuplicateIds(records, matches) {
  const idsByMatchKey = new Map();

  return matches.map(({ matchKey, storedId }, index) => {
    const id = storedId ?? idsByMatchKey.get(matchKey) ?? records[index].id;
    if (matchKey !== null) {
      idsByMatchKey.set(matchKey, id);
    }
    return id;
  });
}

export async function matchByEmail(context, model, records) {
  const emails = records.map((record) => record.email);
  return resolveDuplicateIds(records, await matchPeopleByEmail(context, model, emails));
}
