import { SocialConnection } from '../../../models/SocialConnection.js';
import { notifyAdmins } from '../../core/notifications/notifications.js';
import { updateRecords } from '../../core/records/recordStore.js';
import { SOCIAL_VENDORS } from '../../vendors/registry/socialVendors.js';
import { createStoredVendorApi } from '../../vendors/client/vendorApi.js';
import { VendorError } from '../../vendors/client/vendorErrors.js';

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

/** Returns the saved connection, or undefined when its status is no longer "connected". */
export async function updateActiveConnection(context, { id }, values) {
  const condition = { id, status: 'connected' };
  const [connection] = await updateRecords(context, SocialConnection, condition, values);
  return connection;
}

/** Only the failure that ends the "connected" status notifies the admins. */
export async function markConnectionFailed(context, connection, failure) {
  const values = { ...failure, status: 'error' };
  const failedConnection = await updateActiveConnection(context, connection, values);
  if (failedConnection) {
    await notifyAdmins(context, {
      kind: 'social_reconnect_required',
      title: `${SOCIAL_VENDORS[connection.provider].name}: ${connection.pageName}`,
    });
  }
}
