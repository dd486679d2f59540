import { getLeadName } from '../../core/people/personNames.js';
import { findRowId } from './lookups.js';

// JSON leaves out an undefined value, so a field that is not in `changes` is not written.

/** Updates the row, or creates one when `id` is absent. Returns its id. */
async function saveRow(callApi, path, id, json) {
  const { data: row } = id
    ? await callApi(`${path}/${id}`, { method: 'PATCH', json })
    : await callApi(path, { method: 'POST', json });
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

async function saveContact(callApi, { externalId, changes }) {
  const organizationId = await findOrCreateOrganization(callApi, changes.company);
  const fields = { name: changes.name, org_id: organizationId };
  return { externalId: String(await savePerson(callApi, externalId, changes, fields)) };
}

async function findLeadPersonId(callApi, { externalId, record }) {
  if (externalId) {
    return (await callApi(`/api/v1/leads/${externalId}`)).data.person_id;
  }
  return record.email && findRowId(callApi, '/api/v2/persons', 'email', record.email);
}

function buildNameFields(lead) {
  return lead.firstName && lead.lastName
    ? { first_name: lead.firstName, last_name: lead.lastName }
    : { name: getLeadName(lead) };
}

/** A lead's name, email and phone are stored on its person. */
async function saveLead(callApi, write) {
  const { externalId, record, changes } = write;
  const organizationId = await findOrCreateOrganization(callApi, changes.company);
  const existingPersonId = await findLeadPersonId(callApi, write);

  const isNameWritten = !existingPersonId || 'firstName' in changes || 'lastName' in changes;
  const personId = await savePerson(callApi, existingPersonId, changes, {
    ...(isNameWritten && buildNameFields(record)),
    org_id: organizationId,
  });
  const leadId = await saveRow(callApi, '/api/v1/leads', externalId, {
    title: externalId ? undefined : getLeadName(record),
    person_id: personId,
    organization_id: organizationId,
  });
  return { externalId: leadId, auxiliaryContactId: existingPersonId ? null : String(personId) };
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
