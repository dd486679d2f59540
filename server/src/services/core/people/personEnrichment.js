import { isEqual, isNil, omit, omitBy, partition, uniq } from 'es-toolkit';
import { getFieldValue, listFieldPaths, pickFieldPaths } from '../records/fieldEdits.js';
import {
  isEmptyValue,
  normalizeRecordValues,
  normalizeTags,
  toComparableText,
} from '../records/normalization.js';
import { pickChangedValues } from '../records/recordStore.js';
import { collectOtherAddresses, listEmails, listPhones } from './personAddresses.js';
import { matchPeopleByEmail } from './personLookup.js';
import { isPlaceholderName } from './personNames.js';

const ADDITIVE_FIELDS = ['email', 'otherEmails', 'phone', 'otherPhones', 'tags'];
const NAME_FIELDS = ['firstName', 'lastName'];
const MAX_TAG_COUNT = 50;

/** Parts of two different names must not combine, and "Rosa" must not become "Rosa Rosa". */
function areNamesCompatible(person, values) {
  const [firstNames, lastNames] = NAME_FIELDS.map((field) =>
    uniq([person[field], values[field]].map(toComparableText).filter(Boolean)),
  );
  return firstNames.length <= 1 && lastNames.length <= 1 && firstNames[0] !== lastNames[0];
}

function canFillField(person, values, fieldPath) {
  if (fieldPath === 'name') {
    return isPlaceholderName(person.name, person) && !isPlaceholderName(values.name, values);
  }
  if (NAME_FIELDS.includes(fieldPath) && !areNamesCompatible(person, values)) {
    return false;
  }
  return isEmptyValue(getFieldValue(person, fieldPath));
}

function combineAdditiveFields(person, values) {
  const mainAddresses = {
    email: person.email ?? listEmails(values)[0],
    phone: person.phone ?? listPhones(values)[0],
  };
  return {
    ...mainAddresses,
    ...collectOtherAddresses(mainAddresses, [person, values]),
    tags: normalizeTags([...person.tags, ...(values.tags ?? [])]).slice(0, MAX_TAG_COUNT),
  };
}

/**
 * @typedef {object} Enrichment
 * @property {object} changes For updateLead or updateContact; empty when `values` add nothing.
 * @property {{ field: string, value: unknown }[]} skippedValues What the record does not take.
 */

/**
 * Applies outside data to a lead or contact: it fills blank fields and custom fields, adds email
 * addresses, phone numbers and tags, and overwrites nothing. A placeholder name counts as blank.
 * @returns {Enrichment}
 */
export function calculateEnrichment(person, input) {
  const values = omitBy(input, isEmptyValue);
  const differingPaths = listFieldPaths(omit(values, ADDITIVE_FIELDS)).filter((fieldPath) => {
    const value = getFieldValue(values, fieldPath);
    return !isEmptyValue(value) && !isEqual(value, getFieldValue(person, fieldPath));
  });
  const [filledPaths, skippedPaths] = partition(differingPaths, (fieldPath) =>
    canFillField(person, values, fieldPath),
  );

  return {
    changes: {
      ...pickFieldPaths(values, filledPaths),
      ...pickChangedValues(person, combineAdditiveFields(person, values)),
    },
    skippedValues: skippedPaths.map((field) => ({ field, value: getFieldValue(values, field) })),
  };
}

/**
 * Like calculateEnrichment, and skips the email addresses that another record has.
 * @returns {Promise<Enrichment>}
 */
export async function buildEnrichment(context, model, person, input) {
  const values = normalizeRecordValues(model, omitBy(input, isNil));
  const emails = listEmails(values);
  const matches = await matchPeopleByEmail(context, model, emails);
  const usedEmails = emails.filter(
    (_email, index) => ![null, person.id].includes(matches[index].storedId),
  );

  const [email, ...otherEmails] = emails.filter((address) => !usedEmails.includes(address));
  const { changes, skippedValues } = calculateEnrichment(person, { ...values, email, otherEmails });
  const skippedEmails = usedEmails.map((value) => ({ field: 'email', value }));
  return { changes, skippedValues: [...skippedValues, ...skippedEmails] };
}
