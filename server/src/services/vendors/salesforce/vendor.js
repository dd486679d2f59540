import { requestTokens, toCredentials } from '../client/oauthTokens.js';
import { VendorError } from '../client/vendorErrors.js';
import { getTrustedOrigin, REQUEST_TIMEOUT_MS } from '../client/vendorHttp.js';
import * as reader from './reader.js';
import * as writer from './writer.js';

const API_VERSION = '68.0';

// A failed sync is retried as a whole, so jsforce's own retries are off.
const REQUEST_OPTIONS = {
  timeout: REQUEST_TIMEOUT_MS,
  followRedirect: false,
  retry: { methods: [] },
};

// Without the second header, Connect resources return HTML-escaped text.
const REQUEST_HEADERS = {
  'content-type': 'application/json',
  'x-chatter-entity-encoding': 'false',
};

const ERROR_CODE_BY_SALESFORCE_CODE = {
  INVALID_SESSION_ID: 'ACCESS_REVOKED',
  REQUEST_LIMIT_EXCEEDED: 'VENDOR_RATE_LIMITED',
  API_DISABLED_FOR_ORG: 'PERMISSION_DENIED',
  API_CURRENTLY_DISABLED: 'PERMISSION_DENIED',
  INSUFFICIENT_ACCESS: 'PERMISSION_DENIED',
  INVALID_FIELD: 'VENDOR_REJECTED',
  INVALID_TYPE: 'VENDOR_REJECTED',
  JSON_PARSER_ERROR: 'VENDOR_REJECTED',
  MALFORMED_QUERY: 'VENDOR_REJECTED',
};

async function requestCredentials(vendorSettings, grant) {
  const tokens = await requestTokens(vendorSettings, grant);
  return { ...toCredentials(tokens), apiUrl: tokens.instance_url };
}

async function sendRequest(vendorSettings, credentials, path, { method = 'GET', json }) {
  const { Connection } = await import('@jsforce/jsforce-node');
  const connection = new Connection({
    instanceUrl: getTrustedOrigin(vendorSettings, credentials.apiUrl),
    accessToken: credentials.accessToken,
    version: API_VERSION,
  });
  // jsforce sends the token to an absolute URL as given, and nextRecordsUrl comes from a response.
  if (!path.startsWith('/')) {
    throw new VendorError('UNTRUSTED_VENDOR_URL', `path must start with "/", received "${path}"`);
  }

  try {
    const request = {
      method,
      url: path,
      headers: { ...REQUEST_HEADERS },
      body: JSON.stringify(json),
    };
    return await connection.request(request, REQUEST_OPTIONS);
  } catch (error) {
    const code = ERROR_CODE_BY_SALESFORCE_CODE[error.errorCode] ?? 'VENDOR_UNAVAILABLE';
    throw new VendorError(code, error.message);
  }
}

export const salesforceVendor = {
  name: 'Salesforce',
  scope: 'api refresh_token',
  usesPkce: true,
  acceptsApiToken: false,
  writeBatchSize: 100,
  // A contact's company is its account's name, and there is no standard loss reason field.
  readOnlyFields: { contact: ['company'], opportunity: ['lostReason'] },
  requestCredentials,
  sendRequest,
  ...reader,
  ...writer,
};
