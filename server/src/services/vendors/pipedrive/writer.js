import { getLeadName } from '../../core/people/personNames.js';
import { VendorError } from '../client/vendorErrors.js';
import { findRowId } from './lookups.js';

// JSON leaves out an undefined value, so a field that is not in `changes` is not written.

/** A 403 that names no scope concerns this row alone, so it does not stop the sync. */
async function updateRow(callApi, path, id, json) {
  try {
    return (await callApi(`${path}/${id}`, { method: 'PATCH', json })).data;
  } catch (error) {
    const isRowDenied = error.code === 'PERMISSION_DENIED' && !/scope/i.test(error.message);
    throw isRowDenied ? new VendorError('VENDOR_REJECTED', error.message) : error;
  }
}

/** Updates the row, or creates one when `id` is absent. Returns its id. */
async function saveRow(callApi, path, id, json) {
  const row = id
    ? await updateRow(callApi, path, id, json)
    : (await callApi(path, { method: 'POST', json })).data;
  return row.id;
}

/** Passes on a null or undefined `name`, which clears or keeps the organization. */
async function findOrCreateOrganization(callApi, name) {
  if (!name) {
    return name;
  }
  const id = await findRowId(callApi, '/api/v2/organizations', 'name', name);
  return id ?? saveRow(callApi, '/api/v2/organizations', null, { name });
}

/** A write replaces the whole list, so it repeats the entries that Tercet does not hold. */
function replacePrimaryEntry(entries, value) {
  if (value === undefined) {
    return undefined;
  }
  const primaryEntry = entries.find((entry) => entry.primary) ?? entries[0];
  const otherEntries = entries.filter((entry) => entry !== primaryEntry);
  const nextEntry = { label: 'work', ...primaryEntry, value, primary: true };
  return value === null ? otherEntries : [nextEntry, ...otherEntries];
}

async function savePerson(callApi, personId, { email, phone }, fields) {
  const person = personId ? (await callApi(`/api/v2/persons/${personId}`)).data : {};
  return saveRow(callApi, '/api/v2/persons', personId, {
    ...fields,
    emails: replacePrimaryEntry(person.emails ?? [], email),
    phones: replacePrimaryEntry(person.phones ?? [], phone),
  });
}

async function saveContact(callApi, { externalId, record, changes }) {
  const organizationId = await findOrCreateOrganization(callApi, changes.company);
  const fields = { name: externalId ? changes.name : record.name, org_id: organizationId };
  return { externalId: String(await savePerson(callApi, externalId, changes, fields)) };
}

function buildNameFields(lead) {
  return lead.firstName && lead.lastName
    ? { first_name: lead.firstName, last_name: lead.lastName }
    : { name: getLeadName(lead) };
}

/** Returns the id of a new person, which holds the lead's name, email and phone. */
export async function createLeadContact(callApi, lead) {
  const organizationId = await findOrCreateOrganization(callApi, lead.company ?? undefined);
  const fields = { ...buildNameFields(lead), org_id: organizationId };
  return String(await savePerson(callApi, null, lead, fields));
}

async function createLead(callApi, { record, externalContactId }) {
  const { data: person } = await callApi(`/api/v2/persons/${externalContactId}`);
  return saveRow(callApi, '/api/v1/leads', null, {
    title: getLeadName(record),
    person_id: person.id,
    organization_id: person.org_id ?? undefined,
  });
}

async function updateLead(callApi, { externalId, externalContactId, record, changes }) {
  const organizationId = await findOrCreateOrganization(callApi, changes.company);
  const isRenamed = 'firstName' in changes || 'lastName' in changes;
  const personId = await savePerson(callApi, externalContactId, changes, {
    ...(isRenamed && buildNameFields(record)),
    org_id: organizationId,
  });
  return saveRow(callApi, '/api/v1/leads', externalId, {
    person_id: personId,
    organization_id: organizationId,
  });
}

async function saveLead(callApi, write) {
  const writeLead = write.externalId ? updateLead : createLead;
  return { externalId: await writeLead(callApi, write) };
}

/** Pipedrive's own conversion would add a second deal, so the lead is archived. */
export async function convertLead(callApi, { externalId }) {
  const lead = await updateRow(callApi, '/api/v1/leads', externalId, { is_archived: true });
  return lead.person_id?.toString() ?? null;
}

async function saveDeal(callApi, write) {
  const { externalId, record, changes, stage, externalContactId } = write;
  const isOpen = record.status === 'open';

  const dealId = await saveRow(callApi, '/api/v2/deals', externalId, {
    title: changes.title,
    value: changes.amount && Number(changes.amount),
    currency: write.currency,
    person_id: externalContactId && Number(externalContactId),
    stage_id: changes.stageId && Number(stage.externalId),
    status: changes.status,
    lost_reason: record.status === 'lost' ? changes.lostReason : undefined,
    expected_close_date: isOpen ? changes.closeDate : undefined,
    close_time: isOpen ? undefined : write.closesAt,
  });
  return { externalId: String(dealId) };
}

const SAVE_FUNCTION_BY_RECORD_TYPE = {
  lead: saveLead,
  contact: saveContact,
  opportunity: saveDeal,
};

async function saveRecords(callApi, recordType, [write]) {
  return [await SAVE_FUNCTION_BY_RECORD_TYPE[recordType](callApi, write)];
}

export { saveRecords as createRecords, saveRecords as updateRecords };
