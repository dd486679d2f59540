import { deburr, mapValues } from 'es-toolkit';

// Aliases are in lower case, without accents, separators or a leading "your".
const ENGLISH_ALIASES = {
  firstName: ['firstname', 'first', 'fname', 'givenname', 'forename'],
  lastName: ['lastname', 'last', 'lname', 'surname', 'familyname'],
  fullName: ['name', 'fullname', 'contactname'],
  email: ['email', 'emailaddress', 'mail', 'workemail', 'businessemail'],
  phone: ['phone', 'phonenumber', 'tel', 'telephone', 'mobile', 'mobilephone', 'workphone'],
  company: ['company', 'companyname', 'organization', 'organisation', 'business', 'businessname'],
  jobTitle: ['jobtitle', 'position', 'jobrole'],
  address: ['address', 'postaladdress', 'streetaddress', 'mailingaddress'],
};

// German, French, Spanish, Dutch, Italian and Portuguese.
const TRANSLATED_ALIASES = {
  firstName: ['vorname', 'prenom', 'voornaam'],
  lastName: [
    'nachname',
    'nomdefamille',
    'apellido',
    'apellidos',
    'achternaam',
    'cognome',
    'sobrenome',
  ],
  fullName: ['nom', 'nombre', 'naam', 'nome'],
  email: ['emailadresse', 'emailadres', 'adresseemail', 'courriel', 'correo', 'correoelectronico'],
  phone: ['telefon', 'telefonnummer', 'telefono', 'telefone', 'telefoon', 'telefoonnummer'],
  company: ['firma', 'unternehmen', 'societe', 'entreprise', 'empresa', 'bedrijf', 'azienda'],
};

export const ALIASES_BY_LEAD_FIELD = mapValues(ENGLISH_ALIASES, (aliases, leadField) => [
  ...aliases,
  ...(TRANSLATED_ALIASES[leadField] ?? []),
]);

const POSSESSIVE_PATTERN = /^[^a-z0-9]*(your|(ihre?|votre|uw|tu|su|seu)[\s_-])/;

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
  const normalizedName = deburr(fieldName)
    .toLowerCase()
    .replace(GROUP_PREFIX_PATTERN, '')
    .replace(POSSESSIVE_PATTERN, '')
    .replace(/[^a-z0-9]/g, '');
  return Object.keys(ALIASES_BY_LEAD_FIELD).find((leadField) =>
    ALIASES_BY_LEAD_FIELD[leadField].includes(normalizedName),
  );
}
