import { mapValues } from 'es-toolkit';
import { splitFullName } from '../../core/people/personNames.js';
import { VendorError } from '../client/vendorErrors.js';
import { buildObjectsPath } from './paths.js';

const DEAL_TO_CONTACT = { associationCategory: 'HUBSPOT_DEFINED', associationTypeId: 3 };

// HubSpot's default stage is "lead", which would bring a new contact back as a lead.
const LIFECYCLE_STAGE_BY_RECORD_TYPE = { lead: 'lead', contact: 'other' };

function buildPersonProperties(recordType, { changes, externalId }) {
  const { firstName, lastName } = changes.name ? splitFullName(changes.name) : changes;
  return {
    firstname: firstName,
    lastname: lastName,
    email: changes.email,
    phone: changes.phone,
    company: changes.company,
    lifecyclestage: externalId ? undefined : LIFECYCLE_STAGE_BY_RECORD_TYPE[recordType],
  };
}

function buildDealProperties({ changes, stage, currency, closesAt }, account) {
  return {
    dealname: changes.title,
    amount: changes.amount,
    deal_currency_code: currency === account.currency ? undefined : currency,
    closedate: closesAt,
    closed_lost_reason: changes.lostReason,
    pipeline: stage?.pipelineId,
    dealstage: stage?.externalId,
  };
}

function buildInput(recordType, write, account) {
  const ownProperties =
    recordType === 'opportunity'
      ? buildDealProperties(write, account)
      : buildPersonProperties(recordType, write);
  const properties = { ...ownProperties, hubspot_owner_id: write.externalOwnerId };

  return {
    id: write.externalId,
    objectWriteTraceId: write.record.id,
    // An empty string clears a property.
    properties: mapValues(properties, (value) => (value === null ? '' : value)),
    associations: write.externalContactId && [
      { to: { id: write.externalContactId }, types: [DEAL_TO_CONTACT] },
    ],
  };
}

/** Results are not in input order. */
function getWriteResult({ results, errors = [] }, { id, objectWriteTraceId }) {
  const result = results.find(
    (row) => row.id === id || row.objectWriteTraceId === objectWriteTraceId,
  );
  if (result) {
    return { externalId: result.id };
  }

  const error = errors.find(
    ({ context }) =>
      context?.objectWriteTraceId?.includes(objectWriteTraceId) || context?.ids?.includes(id),
  );
  if (!error) {
    throw new VendorError(
      'VENDOR_UNAVAILABLE',
      `The batch response lacks objectWriteTraceId "${objectWriteTraceId}"`,
    );
  }
  return { rejection: error.message };
}

async function sendBatch(callApi, action, { recordType, writes, account }) {
  const path = buildObjectsPath(recordType === 'opportunity' ? 'deals' : 'contacts');
  const inputs = writes.map((write) => buildInput(recordType, write, account));

  const response = await callApi(`${path}/batch/${action}`, { method: 'POST', json: { inputs } });
  return inputs.map((input) => getWriteResult(response, input));
}

export function createRecords(callApi, recordType, writes, account) {
  return sendBatch(callApi, 'create', { recordType, writes, account });
}

export function updateRecords(callApi, recordType, writes, account) {
  return sendBatch(callApi, 'update', { recordType, writes, account });
}

export async function convertLead(callApi, { externalId }) {
  const inputs = [{ id: externalId, properties: { lifecyclestage: 'opportunity' } }];
  await callApi(`${buildObjectsPath('contacts')}/batch/update`, {
    method: 'POST',
    json: { inputs },
  });
  return externalId;
}
