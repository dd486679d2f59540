import { findKey, range } from 'es-toolkit';
import { getErrorCodeForStatus, VendorError } from '../client/vendorErrors.js';

// The Graph API answers most failures with HTTP 400, and tells them apart by `error.code`.
const GRAPH_CODES_BY_ERROR_CODE = {
  ACCESS_REVOKED: [102, 190],
  PERMISSION_DENIED: [3, 10, ...range(200, 300)],
  VENDOR_RATE_LIMITED: [4, 17, 32, 341, 613, 80001, 80005],
  VENDOR_UNAVAILABLE: [1, 2],
};

export function buildGraphError({ status, body }) {
  const code = findKey(GRAPH_CODES_BY_ERROR_CODE, (codes) => codes.includes(body?.error?.code));
  return new VendorError(
    code ?? getErrorCodeForStatus(status),
    body?.error?.message ?? `HTTP ${status}`,
  );
}
