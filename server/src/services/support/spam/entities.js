import { BlockedSender } from '../../../models/BlockedSender.js';
import { unblockSender } from './blockedSenders.js';
import { markTicketAsSpam } from './spamReports.js';

export const blockedSenderEntity = {
  name: 'blocked-senders',
  schemaName: 'BlockedSender',
  model: BlockedSender,
  getTitle: (sender) => sender.address,
  permissions: { read: 'tickets.read', delete: 'tickets.edit' },
  operations: { delete: unblockSender },
};

export const spamReportEntity = {
  name: 'spam-reports',
  schemaName: 'SpamReport',
  result: { entityName: 'held-mails', idField: 'id' },
  newIdFields: ['id'],
  payloadReferences: [{ field: 'ticketId', entity: 'tickets' }],
  permissions: { create: 'tickets.edit' },
  operations: { create: markTicketAsSpam },
};
