import { ValidationError } from '../../../errors.js';
import { splitFullName } from '../../core/people/personNames.js';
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
};

function findLeadField(fieldName) {
  const normalizedName = fieldName
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '')
    .replace(/^your/, '');
  return Object.keys(ALIASES_BY_LEAD_FIELD).find((leadField) =>
    ALIASES_BY_LEAD_FIELD[leadField].includes(normalizedName),
  );
}

/** A capture is never dropped for a missing name: `email` or `phone` becomes `lastName`. */
export function deriveNameFields({ fullName, ...otherValues }) {
  const values = { ...otherValues };
  if (fullName && values.lastName) {
    values.firstName ??= fullName;
  } else if (fullName) {
    Object.assign(values, splitFullName(fullName), otherValues);
  }

  if (values.lastName || values.company) {
    return values;
  }
  if (values.email || values.phone) {
    return { ...values, lastName: values.email ?? values.phone };
  }
  if (values.firstName) {
    return { lastName: values.firstName };
  }
  throw new ValidationError(
    'EMPTY_SUBMISSION',
    'email',
    'A name, company, email or phone field is required',
  );
}

/**
 * Splits submitted fields into lead values and the rest. A shortened value is also in
 * `extraFields`, whole.
 */
export function mapFieldsToLead(fields) {
  const values = {};
  const extraFields = [];

  for (const field of fields.filter(({ value }) => value !== '')) {
    const leadField = findLeadField(field.name);
    if (leadField) {
      values[leadField] ??= truncateName(field.value);
    }
    if (values[leadField] !== field.value) {
      extraFields.push(field);
    }
  }

  if (values.email && !matchesSchema('Email', values.email)) {
    throw new ValidationError(
      'INVALID_EMAIL',
      'email',
      `email must be well formed, received "${values.email}"`,
    );
  }
  return { values: deriveNameFields(values), extraFields };
}
