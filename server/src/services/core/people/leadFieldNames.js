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

// Form builders nest the visitor's fields under these names: "contact[email]", "fields.email".
// Any other prefix, as in "referrer[email]", can describe someone else.
export const FIELD_GROUP_NAMES = [
  'contact',
  'customer',
  'data',
  'enquiry',
  'field',
  'fields',
  'form',
  'inquiry',
  'lead',
  'person',
  'subscriber',
  'user',
  'visitor',
];
const GROUP_PREFIX_PATTERN = new RegExp(`^((${FIELD_GROUP_NAMES.join('|')})[^a-z0-9]+)+(?=[a-z])`);

/** Returns the lead field that a form's field name or label stands for, or undefined. */
export function findLeadField(fieldName) {
  const normalizedName = fieldName
    .toLowerCase()
    .replace(GROUP_PREFIX_PATTERN, '')
    .replace(/[^a-z0-9]/g, '')
    .replace(/^your/, '');
  return Object.keys(ALIASES_BY_LEAD_FIELD).find((leadField) =>
    ALIASES_BY_LEAD_FIELD[leadField].includes(normalizedName),
  );
}
