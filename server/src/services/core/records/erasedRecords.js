import { ConflictError } from '../../../errors.js';

export const ERASED_PERSON_NAME = 'Erased person';

/** What an erasure leaves in the fields that leads and contacts share. */
export const ERASED_PERSON_VALUES = {
  email: null,
  otherEmails: [],
  phone: null,
  otherPhones: [],
  company: null,
  companyId: null,
  jobTitle: null,
  address: null,
  consent: null,
  tags: [],
  customFields: {},
};

/**
 * Keeps an edit from bringing erased data back, as one from a phone that was offline would. An
 * erased person takes no personal values again, and no erased record takes an earlier edit.
 * @param {string[]} [fields] Those that the edit sets. Without them, it can hold anything.
 */
export function assertNotErased({ editedAt }, { schemaName, erasedValues }, record, fields) {
  if (!record.erasedAt) {
    return;
  }

  const hasPersonalValues =
    erasedValues && (fields?.some((field) => field in erasedValues) ?? true);
  if (hasPersonalValues || editedAt <= record.erasedAt) {
    throw new ConflictError('RECORD_ERASED', `${schemaName} "${record.id}" was erased`);
  }
}
