import { buildMailboxAddress } from '../../mail/mailboxes/mailboxes.js';

export function serializeWorkspace({ deletedAt, ...workspace }) {
  return {
    ...workspace,
    supportAddress: buildMailboxAddress(workspace, 'support'),
    captureAddress: buildMailboxAddress(workspace, 'leads'),
  };
}
