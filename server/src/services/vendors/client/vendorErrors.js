import { logger } from '../../../config/logger.js';
import { ApiError } from '../../../errors.js';
import { truncateVendorText } from './vendorText.js';

const HTTP_FAILED_DEPENDENCY = 424;

const ERROR_CODE_BY_STATUS = {
  401: 'ACCESS_REVOKED',
  402: 'PERMISSION_DENIED',
  403: 'PERMISSION_DENIED',
  429: 'VENDOR_RATE_LIMITED',
};

/** A failed vendor request. `code` is a VendorErrorCode of the OpenAPI file. */
export class VendorError extends ApiError {
  constructor(code, message, retryAfterMs) {
    super(HTTP_FAILED_DEPENDENCY, code, message);
    this.retryAfterMs = retryAfterMs;
  }
}

export function getErrorCodeForStatus(status) {
  const isClientError = status >= 400 && status < 500;
  return ERROR_CODE_BY_STATUS[status] ?? (isClientError ? 'VENDOR_REJECTED' : 'VENDOR_UNAVAILABLE');
}

/** False when the vendor may have applied the request, as after a timeout. */
export function isDefiniteRejection(error) {
  return error instanceof VendorError && error.code !== 'VENDOR_UNAVAILABLE';
}

/** True when the vendor refused this one request, and can still answer others. */
export function isRefusal(error) {
  return error.code === 'PERMISSION_DENIED' || error.code === 'VENDOR_REJECTED';
}

/** True for a failure that lasts until an admin grants access. */
export function isAccessFailure({ lastErrorCode }) {
  return ['ACCESS_REVOKED', 'PERMISSION_DENIED', 'OPT_OUTS_HIDDEN'].includes(lastErrorCode);
}

export const CLEARED_FAILURE = { lastErrorCode: null, lastError: null };

/** Returns the `lastErrorCode` and `lastError` to store. Logs an unexpected error. */
export function describeFailure(error) {
  if (error instanceof VendorError) {
    return { lastErrorCode: error.code, lastError: truncateVendorText(error.message) };
  }
  logger.error({ err: error }, 'Vendor operation failed');
  return { lastErrorCode: 'INTERNAL_ERROR', lastError: 'Unexpected server error' };
}
