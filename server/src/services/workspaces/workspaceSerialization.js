import { buildMailboxAddress } from '../mail/mailboxes.js';

export function serializeWorkspace({ deletedAt, ...workspace }) {
  return {
    ...workspace,
    supportAddress: buildMailboxAddress(workspace, 'support'),
    captureAddress: buildMailboxAddress(workspace, 'leads'),
  };
}
