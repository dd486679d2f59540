import { requestTokensWithBasicAuth, toCredentials } from '../client/oauthTokens.js';
import { getErrorCodeForStatus, VendorError } from '../client/vendorErrors.js';
import { getTrustedOrigin, readDelayMs, sendVendorRequest } from '../client/vendorHttp.js';
import * as reader from './reader.js';
import * as writer from './writer.js';

function buildError({ status, headers, body }) {
  // A client that exceeds the burst limit for too long is blocked with an HTML page.
  if (status === 403 && body === null) {
    return new VendorError('VENDOR_RATE_LIMITED', 'HTTP 403 from the rate limiter');
  }
  // The headers describe only the burst window; a 429 with requests left is the daily budget.
  const isBurstLimit = headers.get('x-ratelimit-remaining') === '0';
  return new VendorError(
    getErrorCodeForStatus(status),
    body?.error ?? `HTTP ${status}`,
    isBurstLimit ? readDelayMs(headers, 'x-ratelimit-reset') : undefined,
  );
}

async function requestCredentials(vendorSettings, grant) {
  const tokens = await requestTokensWithBasicAuth(vendorSettings, grant);
  return { ...toCredentials(tokens), apiUrl: tokens.api_domain };
}

async function sendRequest(vendorSettings, { apiToken, accessToken, apiUrl }, path, request) {
  const origin = getTrustedOrigin(vendorSettings, apiToken ? vendorSettings.apiUrl : apiUrl);
  const headers = apiToken
    ? { 'x-api-token': apiToken }
    : { authorization: `Bearer ${accessToken}` };

  const { body } = await sendVendorRequest(origin + path, { ...request, headers }, buildError);
  return body;
}

// Scopes are set on the app in Pipedrive's Developer Hub, not in the authorization URL.
export const pipedriveVendor = {
  name: 'Pipedrive',
  acceptsApiToken: true,
  // There is no batch endpoint, and each result is stored before the next request can fail.
  writeBatchSize: 1,
  readOnlyFields: {},
  requestCredentials,
  sendRequest,
  ...reader,
  ...writer,
};
