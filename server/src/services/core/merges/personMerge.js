import { difference } from 'es-toolkit';
import { selectConsent } from '../people/consent.js';
import { collectOtherAddresses } from '../people/personAddresses.js';
import { combineSetValues, selectSourceRecord, selectValues } from './recordMerge.js';

/** The fields of leads and contacts whose discarded values go into the merge note. */
export const PERSON_NOTE_FIELDS = [
  'email',
  'otherEmails',
  'phone',
  'otherPhones',
  'company',
  'jobTitle',
  'address',
  'ownerId',
  'tags',
];

/** A workspace's leads, and its contacts, cannot share an address. */
export const BLANK_EMAIL_VALUES = { email: null, otherEmails: [] };

/** Keeps the link to a company only together with that company's text. */
function selectCompanyValues(merge) {
  const source = selectSourceRecord(merge, 'company');
  const linkedRecord = [source, merge.survivor, merge.duplicate].find(
    ({ company, companyId }) => companyId && [null, source.company].includes(company),
  );
  return { company: source.company, companyId: linkedRecord?.companyId ?? null };
}

/** Returns the merged values of the fields that leads and contacts share. It keeps every address. */
export function selectPersonValues(merge) {
  const { survivor, duplicate } = merge;
  const values = selectValues(merge, ['email', 'phone', 'jobTitle', 'address', 'ownerId']);
  const { tags, nonDuplicateIds } = combineSetValues(merge);

  return {
    ...values,
    ...selectCompanyValues(merge),
    ...collectOtherAddresses(values, [survivor, duplicate]),
    consent: selectConsent([survivor.consent, duplicate.consent]),
    tags,
    nonDuplicateIds: difference(nonDuplicateIds, [survivor.id, duplicate.id]),
  };
}
