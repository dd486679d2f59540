import { buildObjectsPath, CONTACT_PROPERTIES_PATH } from './paths.js';
import { searchPages, toVendorRecord } from './search.js';

const PROPERTIES = [
  'firstname',
  'lastname',
  'email',
  'phone',
  'company',
  'associatedcompanyid',
  'lifecyclestage',
  'hs_lead_status',
];

// One property stands for all email, and one with a number for each subscription type.
const OPT_OUT_PROPERTY_PATTERN = /^hs_email_optout(_\d+)?$/;

const LEAD_LIFECYCLE_STAGES = ['lead', 'marketingqualifiedlead', 'salesqualifiedlead'];
const CONVERTED_LIFECYCLE_STAGES = ['opportunity', 'customer', 'evangelist'];

const LEAD_STATUS_BY_HUBSPOT_STATUS = new Map([
  ['ATTEMPTED_TO_CONTACT', 'contacted'],
  ['CONNECTED', 'contacted'],
  ['IN_PROGRESS', 'contacted'],
  ['OPEN_DEAL', 'qualified'],
  ['UNQUALIFIED', 'disqualified'],
]);

function hasOptedOut({ properties }) {
  return Object.keys(properties).some(
    (name) => properties[name] === 'true' && OPT_OUT_PROPERTY_PATTERN.test(name),
  );
}

function toPerson(recordType, row) {
  const { email, phone, company, associatedcompanyid } = row.properties;
  return {
    ...toVendorRecord(recordType, row),
    email,
    phone,
    company,
    externalCompanyId: associatedcompanyid,
    optedOutEmails: hasOptedOut(row) ? [email] : [],
  };
}

function toContact(row) {
  const { firstname, lastname } = row.properties;
  return { ...toPerson('contact', row), name: [firstname, lastname].join(' ') };
}

function toLead(row) {
  const { firstname, lastname, lifecyclestage, hs_lead_status } = row.properties;
  const isConverted = CONVERTED_LIFECYCLE_STAGES.includes(lifecyclestage);
  return {
    ...toPerson('lead', row),
    firstName: firstname,
    lastName: lastname,
    status: LEAD_STATUS_BY_HUBSPOT_STATUS.get(hs_lead_status),
    externalContactId: row.id,
    convertedAt: isConverted ? new Date(row.updatedAt) : null,
  };
}

/** One HubSpot contact updates both a lead and a contact. Its lifecycle stage says which it creates. */
function toPersonRecords(row) {
  const lead = toLead(row);
  const contact = toContact(row);
  if (LEAD_LIFECYCLE_STAGES.includes(row.properties.lifecyclestage)) {
    return [
      { ...contact, isUpdateOnly: true },
      { ...lead, alternativeType: 'contact' },
    ];
  }
  return [
    { ...lead, isUpdateOnly: true },
    lead.convertedAt ? contact : { ...contact, alternativeType: 'lead' },
  ];
}

async function listOptOutProperties(callApi) {
  const { results } = await callApi(CONTACT_PROPERTIES_PATH);
  return results.map(({ name }) => name).filter((name) => OPT_OUT_PROPERTY_PATTERN.test(name));
}

export async function* readContactPages(callApi, cursor) {
  const properties = [...PROPERTIES, ...(await listOptOutProperties(callApi))];
  for await (const { rows, position } of searchPages(callApi, 'contacts', properties, cursor)) {
    yield { records: rows.flatMap(toPersonRecords), position };
  }
}

async function readContactRows(callApi, ids, idProperty) {
  const { results } = await callApi(`${buildObjectsPath('contacts')}/batch/read`, {
    method: 'POST',
    json: { inputs: ids.map((id) => ({ id })), idProperty, properties: PROPERTIES },
  });
  return results;
}

export async function readContacts(callApi, externalIds) {
  const rows = await readContactRows(callApi, externalIds);
  return rows.map(toContact);
}

export async function findByEmails(callApi, recordType, emails) {
  const rows = await readContactRows(callApi, emails, 'email');
  return rows.map(recordType === 'lead' ? toLead : toContact);
}
