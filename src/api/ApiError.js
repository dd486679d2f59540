export const NETWORK_ERROR_CODE = 'NETWORK_UNAVAILABLE';

const AXIOS_TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

// A misconfigured proxy must not stop a phone's syncs for longer.
const MAX_RETRY_AFTER_MS = 5 * 60_000;

const MEMBERSHIP_ERROR_CODES = ['NOT_A_MEMBER', 'TWO_STEP_SETUP_REQUIRED'];

export class ApiError extends Error {
  /** @param {import('./schema').components['schemas']['ApiError']} error */
  constructor({ status, code, message, details = [], isTimeout = false, retryAfterMs }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.details = details;
    this.isTimeout = isTimeout;
    this.retryAfterMs = retryAfterMs;
  }
}

/** @param {string} [header] A number of seconds, or an HTTP date. */
function parseRetryAfterMs(header) {
  const delayMs = /^\d+$/.test(header) ? header * 1000 : Date.parse(header) - Date.now();
  return delayMs > 0 ? Math.min(delayMs, MAX_RETRY_AFTER_MS) : undefined;
}

/** True when the user cannot use the workspace at all for now, whatever the request held. */
export function isMembershipError(error) {
  return MEMBERSHIP_ERROR_CODES.includes(error.code);
}

/**
 * An answer without the API's error body comes from a proxy, so it counts as a network failure.
 * The exception is the proxy's size limit, which no retry would pass.
 */
export function convertAxiosError({ response, code, message }) {
  const body = response?.data?.error;
  const retryAfterMs = parseRetryAfterMs(response?.headers?.['retry-after']);
  if (body?.code) {
    return new ApiError({ ...body, status: response.status, retryAfterMs });
  }
  if (response?.status === 413) {
    return new ApiError({ status: 413, code: 'PAYLOAD_TOO_LARGE', message });
  }
  const isTimeout = AXIOS_TIMEOUT_CODES.includes(code) || response?.status === 504;
  return new ApiError({ code: NETWORK_ERROR_CODE, message, isTimeout, retryAfterMs });
}
