import { ALIASES_BY_LEAD_FIELD } from '../../core/people/leadFieldNames.js';

// An alias is a header's letters in lower case: "E-mail 1 - Value" is "emailvalue". These extend
// the aliases of web forms with those of other products' exports.

export function splitWords(text) {
  return text.trim().split(/\s+/);
}

function extendFormAliases(leadField, text) {
  return [...ALIASES_BY_LEAD_FIELD[leadField], ...splitWords(text)];
}

const { firstName, lastName } = ALIASES_BY_LEAD_FIELD;
const fullName = extendFormAliases(
  'fullName',
  'displayname contact contactperson customer customername leadname',
);
const email = extendFormAliases(
  'email',
  'emailvalue emailwork emailhome emailother emailid primaryemail personalemail contactemail',
);
const phone = extendFormAliases(
  'phone',
  `phonevalue phonework phonehome phonemobile phoneother phoneno businessphone homephone otherphone
  primaryphone contactphone cell cellphone mobilenumber mobilephonenumber workphonenumber
  telephonenumber`,
);
const company = extendFormAliases(
  'company',
  'associatedcompany companyaccount accountname organizationname organisationname',
);
const contactName = splitWords(
  'contact contactname contactperson personname primarycontact associatedcontact customer',
);
const contactId = splitWords('contactid personid contactpersonid associatedcontactids');
const jobTitle = extendFormAliases('jobTitle', 'organizationtitle designation');
const address = extendFormAliases(
  'address',
  `addressformatted addressline street city state stateregion stateprovince province zip zipcode
  postcode postalcode zippostalcode country countryregion mailingstreet mailingcity mailingstate
  mailingstateprovince mailingpostalcode mailingzippostalcode mailingcountry businessstreet
  businesscity businessstate businesspostalcode businesscountryregion billingstreet billingcity
  billingstate billingstateprovince billingpostalcode billingzippostalcode billingcountry`,
);
const owner = splitWords(
  `owner ownername owneremail assignedto leadowner contactowner dealowner opportunityowner salesrep
  salesagent salesperson`,
);
const createdAt = splitWords(
  'created createdat createdon createdate createddate createdtime datecreated dateadded addtime',
);
const tags = splitWords('tags tag labels label groupmembership categories');

/** The aliases of the fields that several entities have. */
export const HEADER_ALIASES = {
  firstName,
  lastName,
  fullName,
  email,
  phone,
  company,
  contactName,
  contactId,
  jobTitle,
  address,
  owner,
  createdAt,
  tags,
};
