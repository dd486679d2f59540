import { delay } from 'es-toolkit';
import { updateRecords } from '../../core/records/recordStore.js';
import { runInTransaction } from '../../core/records/transactions.js';
import { decryptJson, encryptJson } from '../../core/secrets/encryption.js';
import { VendorError } from './vendorErrors.js';

/**
 * What every vendor's client provides.
 * @typedef {object} Vendor
 * @property {string} name The name that users see.
 * @property {string} [scope]
 * @property {boolean} [usesPkce]
 * @property {(vendorSettings: object, grant: object) => Promise<object>} requestCredentials
 * @property {(vendorSettings: object, credentials: object, path: string, request: object) => Promise<object>} sendRequest
 *
 * @typedef {(path: string, request?: object) => Promise<object>} CallApi
 */

const MAX_ATTEMPT_COUNT = 4;

// A request is retried after a burst limit. A longer delay fails the job until its next run.
const MAX_RATE_LIMIT_DELAY_MS = 10_000;

function redactTokens(error, { accessToken, refreshToken, apiToken }) {
  for (const token of [accessToken, refreshToken, apiToken].filter(Boolean)) {
    error.message = error.message.replaceAll(token, '[redacted]');
  }
  return error;
}

async function retryAfterBurstLimit(sendRequest) {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await sendRequest();
    } catch (error) {
      const isBurstLimit =
        error.code === 'VENDOR_RATE_LIMITED' && error.retryAfterMs <= MAX_RATE_LIMIT_DELAY_MS;
      if (!isBurstLimit || attemptCount === MAX_ATTEMPT_COUNT) {
        throw error;
      }
      await delay(error.retryAfterMs);
    }
  }
}

/**
 * @param {(credentials: object) => Promise<void>} [saveCredentials] Stores refreshed credentials
 *   before their first use, because rotation invalidates the previous ones. Without it, a refused
 *   access token is not refreshed.
 * @returns {CallApi} Calls must not overlap, so that a refresh token is used once.
 */
export function createVendorApi(vendor, vendorSettings, initialCredentials, saveCredentials) {
  let credentials = initialCredentials;

  async function refreshCredentials() {
    const { refreshToken } = credentials;
    const grant = { grant_type: 'refresh_token', refresh_token: refreshToken };
    const nextCredentials = await vendor.requestCredentials(vendorSettings, grant);

    credentials = {
      ...nextCredentials,
      refreshToken: nextCredentials.refreshToken ?? refreshToken,
    };
    await saveCredentials(credentials);
  }

  async function sendAuthorizedRequest(path, request) {
    try {
      return await vendor.sendRequest(vendorSettings, credentials, path, request);
    } catch (error) {
      if (error.code !== 'ACCESS_REVOKED' || !credentials.refreshToken || !saveCredentials) {
        throw error;
      }
    }
    await refreshCredentials();
    return vendor.sendRequest(vendorSettings, credentials, path, request);
  }

  return async function callApi(path, request = {}) {
    try {
      return await retryAfterBurstLimit(() => sendAuthorizedRequest(path, request));
    } catch (error) {
      throw redactTokens(error, credentials);
    }
  };
}

/** Only a reconnect replaces credentials that were stored under another ENCRYPTION_KEY. */
function decryptCredentials(context, encryptedCredentials) {
  try {
    return decryptJson(context, encryptedCredentials);
  } catch {
    throw new VendorError('ACCESS_REVOKED', 'ENCRYPTION_KEY cannot decrypt the stored credentials');
  }
}

/** Returns the CallApi for a `model` row that has `encryptedCredentials`. */
export function createStoredVendorApi(context, { model, record, vendor, vendorSettings }) {
  let { encryptedCredentials } = record;

  // Matching the previous value keeps a refresh from undoing a disconnect or a reconnect.
  async function saveCredentials(credentials) {
    const condition = { id: record.id, encryptedCredentials };
    encryptedCredentials = encryptJson(context, credentials);
    await runInTransaction(context, (saveContext) =>
      updateRecords(saveContext, model, condition, { encryptedCredentials }),
    );
  }

  const credentials = decryptCredentials(context, encryptedCredentials);
  return createVendorApi(vendor, vendorSettings, credentials, saveCredentials);
}
