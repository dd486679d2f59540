import { capitalize, groupBy, lowerCase, mapValues, omitBy } from 'es-toolkit';
import { ValidationError } from '../../../errors.js';
import { findLeadField } from '../../core/people/leadFieldNames.js';
import { listPhones } from '../../core/people/personAddresses.js';
import {
  getLeadName,
  isPlaceholderName,
  joinNames,
  splitFullName,
} from '../../core/people/personNames.js';
import { readPhoneNumber } from '../../core/text/phoneNumbers.js';
import { matchesSchema } from '../../core/records/contractSchemas.js';
import { truncateName } from '../../core/records/normalization.js';

const NAME_FIELDS = ['firstName', 'lastName', 'fullName'];
const MAX_PHONE_FIELD_COUNT = 5;

// A form control's name, such as "firstName" or "team_size", as opposed to a label.
const IDENTIFIER_PATTERN = /^[a-z][\w-]*$/;

/** Returns the submitted field under the name that people read on the timeline. */
export function labelField({ name, value }) {
  return { name: IDENTIFIER_PATTERN.test(name) ? capitalize(lowerCase(name)) : name, value };
}

function hasLastName(fullName, lastName) {
  return ` ${splitFullName(fullName).lastName}`.endsWith(` ${lastName}`);
}

/**
 * Splits `fullName`, and drops a name that only repeats an address. No name is invented.
 * @param {string} [source] The lead's source, which decides whether it can be anonymous.
 */
export function deriveNameFields(input, source) {
  const { fullName, ...otherValues } = omitBy(
    input,
    (value, field) => NAME_FIELDS.includes(field) && (!value || isPlaceholderName(value, input)),
  );

  const values = { firstName: '', lastName: '', ...otherValues };
  if (fullName && values.lastName && !hasLastName(fullName, values.lastName)) {
    // Beside "Surname", a field called "Name" holds the first name.
    values.firstName ||= fullName;
  } else if (fullName && fullName !== values.firstName) {
    Object.assign(values, splitFullName(fullName), otherValues);
  }

  if (!getLeadName({ ...values, source })) {
    throw new ValidationError(
      'EMPTY_SUBMISSION',
      'email',
      'A name, company, email or phone field is required',
    );
  }
  return values;
}

function readLeadValues(fields) {
  const { phone: phoneFields = [], ...fieldsByLeadField } = groupBy(
    fields.filter(({ name }) => findLeadField(name)),
    ({ name }) => findLeadField(name),
  );
  const [phone, ...otherPhones] = phoneFields
    .slice(0, MAX_PHONE_FIELD_COUNT)
    .flatMap(({ value }) => readPhoneNumber(truncateName(value))?.text ?? []);

  return {
    ...mapValues(fieldsByLeadField, ([{ value }]) => truncateName(value)),
    ...(phone && { phone, otherPhones }),
  };
}

function isStoredAsTyped(values, { name, value }) {
  const leadField = findLeadField(name);
  if (leadField === 'phone') {
    return listPhones(values).includes(value);
  }
  return value === (leadField === 'fullName' ? joinNames(values) : values[leadField]);
}

/**
 * Splits submitted fields into lead values and the rest. A value that is not stored as it was
 * typed, such as a shortened one or a name with a title, is also in `extraFields`.
 */
export function mapFieldsToLead(fields, source) {
  const filledFields = fields.filter(({ value }) => value !== '');
  const input = readLeadValues(filledFields);
  if (input.email && !matchesSchema('Email', input.email)) {
    throw new ValidationError(
      'INVALID_EMAIL',
      'email',
      `email must be well formed, received "${input.email}"`,
    );
  }

  const values = deriveNameFields(input, source);
  return { values, extraFields: filledFields.filter((field) => !isStoredAsTyped(values, field)) };
}
