import { withTimeout } from 'es-toolkit';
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

const REQUEST_HEADERS = {
  'content-type': 'application/json',
  // Connect resources otherwise return HTML-escaped text.
  'x-chatter-entity-encoding': 'false',
  // Acknowledges a duplicate rule that only alerts, such as the standard one that matches leads.
  'sforce-duplicate-rule-header': 'allowSave=true',
};

const ERROR_CODE_BY_SALESFORCE_CODE = {
  INVALID_SESSION_ID: 'ACCESS_REVOKED',
  REQUEST_LIMIT_EXCEEDED: 'VENDOR_RATE_LIMITED',
  API_DISABLED_FOR_ORG: 'PERMISSION_DENIED',
  API_CURRENTLY_DISABLED: 'PERMISSION_DENIED',
  INSUFFICIENT_ACCESS: 'PERMISSION_DENIED',
  ERROR_HTTP_404: 'VENDOR_REJECTED',
  INVALID_FIELD: 'VENDOR_REJECTED',
  INVALID_TYPE: 'VENDOR_REJECTED',
  JSON_PARSER_ERROR: 'VENDOR_REJECTED',
  MALFORMED_QUERY: 'VENDOR_REJECTED',
  NOT_FOUND: 'VENDOR_REJECTED',
};

async function requestCredentials(vendorSettings, grant) {
  const tokens = await requestTokens(vendorSettings, grant);
  return { ...toCredentials(tokens), apiUrl: tokens.instance_url };
}

function buildError({ errorCode, message }) {
  // Field-level security answers as if a hidden field did not exist.
  if (errorCode === 'INVALID_FIELD' && message.includes("column 'HasOptedOutOfEmail'")) {
    return new VendorError('OPT_OUTS_HIDDEN', message);
  }
  // The code of a SOAP fault has a namespace prefix.
  const code = ERROR_CODE_BY_SALESFORCE_CODE[errorCode?.split(':').at(-1)];
  return new VendorError(code ?? 'VENDOR_UNAVAILABLE', message);
}

/** With `request.soap`, `path` names a call of the SOAP API, and `soap` is its argument. */
async function sendRequest(vendorSettings, credentials, path, request) {
  const { method = 'GET', headers, json, soap } = request;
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
    if (soap) {
      return await withTimeout(() => connection.soap[path.slice(1)](soap), REQUEST_TIMEOUT_MS);
    }
    const body = JSON.stringify(json);
    return await connection.request(
      { method, url: path, headers: { ...REQUEST_HEADERS, ...headers }, body },
      REQUEST_OPTIONS,
    );
  } catch (error) {
    throw buildError(error);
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
