import { requestCredentials } from '../client/oauthTokens.js';
import { getErrorCodeForStatus, VendorError } from '../client/vendorErrors.js';
import { readDelayMs, sendVendorRequest } from '../client/vendorHttp.js';
import * as reader from './reader.js';
import * as writer from './writer.js';

// Search responses have no rate limit headers, so the policy's window is the delay.
const DELAY_MS_BY_POLICY = { SECONDLY: 1000, TEN_SECONDLY_ROLLING: 10_000 };

function buildError({ status, headers, body }) {
  return new VendorError(
    getErrorCodeForStatus(status),
    body?.message ?? `HTTP ${status}`,
    readDelayMs(headers, 'retry-after') ?? DELAY_MS_BY_POLICY[body?.policyName],
  );
}

async function sendRequest({ apiUrl }, { accessToken, apiToken }, path, request) {
  const headers = { authorization: `Bearer ${apiToken ?? accessToken}` };
  const { body } = await sendVendorRequest(apiUrl + path, { ...request, headers }, buildError);
  return body;
}

export const hubspotVendor = {
  name: 'HubSpot',
  scope: [
    'oauth',
    'crm.objects.companies.read',
    'crm.objects.contacts.read',
    'crm.objects.contacts.write',
    'crm.objects.deals.read',
    'crm.objects.deals.write',
    'crm.objects.owners.read',
  ].join(' '),
  acceptsApiToken: true,
  writeBatchSize: 100,
  hasSharedPersonIds: true,
  readOnlyFields: {},
  requestCredentials,
  sendRequest,
  ...reader,
  ...writer,
};
