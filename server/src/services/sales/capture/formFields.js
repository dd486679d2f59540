import { groupBy, mapValues, omitBy } from 'es-toolkit';
import { ValidationError } from '../../../errors.js';
import { listPhones } from '../../core/people/personAddresses.js';
import {
  getLeadName,
  isPlaceholderName,
  joinNames,
  splitFullName,
} from '../../core/people/personNames.js';
import { readPhoneNumber } from '../../core/people/phoneNumbers.js';
import { matchesSchema } from '../../core/records/contractSchemas.js';
import { truncateName } from '../../core/records/normalization.js';

// Aliases are in lower case, without separators or a leading "your".
export const ALIASES_BY_LEAD_FIELD = {
  firstName: ['firstname', 'first', 'fname', 'givenname', 'forename'],
  lastName: ['lastname', 'last', 'lname', 'surname', 'familyname'],
  fullName: ['name', 'fullname', 'contactname'],
  email: ['email', 'emailaddress', 'mail', 'workemail', 'businessemail'],
  phone: ['phone', 'phonenumber', 'tel', 'telephone', 'mobile', 'mobilephone', 'workphone'],
  company: ['company', 'companyname', 'organization', 'organisation', 'business', 'businessname'],
  jobTitle: ['jobtitle', 'position', 'jobrole'],
  address: ['address', 'postaladdress', 'streetaddress', 'mailingaddress'],
};

const NAME_FIELDS = ['firstName', 'lastName', 'fullName'];
const MAX_PHONE_FIELD_COUNT = 5;

// Form builders nest the visitor's fields under these names: "contact[email]", "fields.email".
// Any other prefix, as in "referrer[email]", can describe someone else.
const GROUP_PREFIX_PATTERN =
  /^((contact|customer|lead|person|user|visitor|subscriber|enquiry|inquiry|form|fields?|data)[^a-z0-9]+)+(?=[a-z])/;

function findLeadField(fieldName) {
  const normalizedName = fieldName
    .toLowerCase()
    .replace(GROUP_PREFIX_PATTERN, '')
    .replace(/[^a-z0-9]/g, '')
    .replace(/^your/, '');
  return Object.keys(ALIASES_BY_LEAD_FIELD).find((leadField) =>
    ALIASES_BY_LEAD_FIELD[leadField].includes(normalizedName),
  );
}

function hasLastName(fullName, lastName) {
  return ` ${splitFullName(fullName).lastName}`.endsWith(` ${lastName}`);
}

/** Splits `fullName`, and drops a name that only repeats an address. No name is invented. */
export function deriveNameFields(input) {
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

  if (!getLeadName(values)) {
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
export function mapFieldsToLead(fields) {
  const filledFields = fields.filter(({ value }) => value !== '');
  const input = readLeadValues(filledFields);
  if (input.email && !matchesSchema('Email', input.email)) {
    throw new ValidationError(
      'INVALID_EMAIL',
      'email',
      `email must be well formed, received "${input.email}"`,
    );
  }

  const values = deriveNameFields(input);
  return { values, extraFields: filledFields.filter((field) => !isStoredAsTyped(values, field)) };
}
