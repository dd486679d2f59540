import { SendingDomain } from '../../../models/SendingDomain.js';
import { deleteSendingDomain, updateSendingDomain } from './sendingDomains.js';

export const sendingDomainEntity = {
  name: 'sending-domains',
  schemaName: 'SendingDomain',
  model: SendingDomain,
  parentType: 'sending_domain',
  getTitle: (sendingDomain) => sendingDomain.domain,
  untrackedFields: ['dnsRecords', 'checkedAt', 'hasLookupFailed'],
  permissions: { read: 'settings.manage', update: 'workspace.manage', delete: 'workspace.manage' },
  operations: { update: updateSendingDomain, delete: deleteSendingDomain },
};
