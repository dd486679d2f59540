import { SendingDomain } from '../../../models/SendingDomain.js';
import { SETTINGS_PERMISSIONS } from '../../core/access/permissions.js';
import { deleteSendingDomain, updateSendingDomain } from './sendingDomains.js';

export const sendingDomainEntity = {
  name: 'sending-domains',
  schemaName: 'SendingDomain',
  model: SendingDomain,
  parentType: 'sending_domain',
  getTitle: (sendingDomain) => sendingDomain.domain,
  untrackedFields: ['dnsRecords', 'checkedAt', 'hasLookupFailed'],
  permissions: SETTINGS_PERMISSIONS,
  operations: { update: updateSendingDomain, delete: deleteSendingDomain },
};
