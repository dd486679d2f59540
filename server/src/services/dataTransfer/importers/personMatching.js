import { partition, zip } from 'es-toolkit';
import { listEmails } from '../../core/people/personAddresses.js';
import { matchPeopleByEmail } from '../../core/people/personLookup.js';

/** The values of a new lead or contact that a row can lack. */
export const PERSON_DEFAULTS = {
  email: null,
  phone: null,
  company: null,
  jobTitle: null,
  address: null,
  ownerId: null,
  otherEmails: [],
  otherPhones: [],
  tags: [],
  customFields: {},
};

/**
 * Sets `duplicateId` where a stored or earlier person has a draft's main address. Colleagues can
 * share a further address, so such an address only moves to the note.
 */
export async function matchDraftsByEmail(context, model, drafts) {
  const emails = drafts.flatMap((draft) => listEmails(draft.values));
  const matchesByEmail = new Map(zip(emails, await matchPeopleByEmail(context, model, emails)));
  const draftIdsByMatchKey = new Map();

  function findPersonId(email) {
    const { storedId, matchKey } = matchesByEmail.get(email);
    return storedId ?? draftIdsByMatchKey.get(matchKey);
  }

  for (const draft of drafts.filter(({ values }) => values.email)) {
    draft.duplicateId = findPersonId(draft.values.email);
    if (draft.duplicateId) {
      continue;
    }

    const [usedEmails, otherEmails] = partition(draft.values.otherEmails, findPersonId);
    draft.entry.unusedValues.push(...usedEmails.map((value) => ({ name: 'Email', value })));
    draft.values.otherEmails = otherEmails;
    for (const email of listEmails(draft.values)) {
      draftIdsByMatchKey.set(matchesByEmail.get(email).matchKey, draft.id);
    }
  }
}
