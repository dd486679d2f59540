import { generateId } from '../utils/ids';
import { NETWORK_ERROR_CODE } from './ApiError';

/** The server may have carried out a request that ended in one of these ways. */
function isOutcomeUnknown({ code, status }) {
  return (
    [NETWORK_ERROR_CODE, 'REQUEST_IN_PROGRESS', 'RATE_LIMITED'].includes(code) || status >= 500
  );
}

/**
 * Wraps `sendRequest(config)` so that each request has an Idempotency-Key. A repeat of a request
 * whose outcome is unknown has the same key, so the server carries it out once.
 */
export function addIdempotencyKeys(sendRequest) {
  const keysByRequest = new Map();

  return async function sendKeyedRequest({ isIdempotent = false, ...config }) {
    const requestJson = JSON.stringify(config);
    if (!isIdempotent && !keysByRequest.has(requestJson)) {
      keysByRequest.set(requestJson, generateId());
    }

    try {
      const headers = { ...config.headers, 'Idempotency-Key': keysByRequest.get(requestJson) };
      const result = await sendRequest({ ...config, headers });
      // After another write, an equal request is a new one, as in publish, unpublish, publish.
      keysByRequest.clear();
      return result;
    } catch (error) {
      if (!isOutcomeUnknown(error)) {
        keysByRequest.delete(requestJson);
      }
      throw error;
    }
  };
}
