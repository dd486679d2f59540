import { SocialConnection } from '../../models/SocialConnection.js';
import { updateRecords } from '../records/recordStore.js';
import { SOCIAL_VENDORS } from '../vendors/socialVendors.js';
import { createStoredVendorApi } from '../vendors/vendorApi.js';
import { VendorError } from '../vendors/vendorErrors.js';

export function createConnectionApi(context, vendors, connection) {
  if (connection.status !== 'connected') {
    throw new VendorError(
      'ACCESS_REVOKED',
      `connection.status must be "connected", received "${connection.status}"`,
    );
  }
  return createStoredVendorApi(context, {
    model: SocialConnection,
    record: connection,
    vendor: SOCIAL_VENDORS[connection.provider],
    vendorSettings: vendors[connection.provider],
  });
}

export function isAccessFailure({ lastErrorCode }) {
  return lastErrorCode === 'ACCESS_REVOKED' || lastErrorCode === 'PERMISSION_DENIED';
}

/** Does nothing unless the connection's status is still "connected". */
export async function updateActiveConnection(context, { id }, values) {
  await updateRecords(context, SocialConnection, { id, status: 'connected' }, values);
}

export function markConnectionFailed(context, connection, failure) {
  return updateActiveConnection(context, connection, { ...failure, status: 'error' });
}
