import { ALIASES_BY_LEAD_FIELD } from '../../core/people/leadFieldNames.js';

// An alias is a header's letters in lower case: "E-mail 1 - Value" is "emailvalue". These extend
// the aliases of web forms with those of other products' exports and of European languages.

export function splitWords(text) {
  return text.trim().split(/\s+/);
}

function extendFormAliases(leadField, text) {
  return [...ALIASES_BY_LEAD_FIELD[leadField], ...splitWords(text)];
}

const firstName = extendFormAliases('firstName', 'vorname prenom voornaam');
const lastName = extendFormAliases(
  'lastName',
  'nachname nomdefamille apellido apellidos achternaam cognome',
);
const fullName = extendFormAliases(
  'fullName',
  'displayname contact contactperson customer customername leadname nom nombre naam nome',
);
const email = extendFormAliases(
  'email',
  `emailvalue emailwork emailhome emailother emailid primaryemail personalemail contactemail
  emailadresse adresseemail courriel correo correoelectronico`,
);
const phone = extendFormAliases(
  'phone',
  `phonevalue phonework phonehome phonemobile phoneother phoneno businessphone homephone otherphone
  primaryphone contactphone cell cellphone mobilenumber mobilephonenumber workphonenumber
  telephonenumber telefon telefonnummer telefono telefoon`,
);
const company = extendFormAliases(
  'company',
  `associatedcompany companyaccount accountname organizationname organisationname firma
  unternehmen societe entreprise empresa bedrijf azienda`,
);
const owner = splitWords(
  'owner ownername owneremail assignedto leadowner contactowner dealowner opportunityowner',
);
const tags = splitWords('tags tag labels label groupmembership categories');

/** The aliases of the fields that several entities have. */
export const HEADER_ALIASES = { firstName, lastName, fullName, email, phone, company, owner, tags };
