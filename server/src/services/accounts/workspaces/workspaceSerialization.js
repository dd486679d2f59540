import { getBrand } from '../../core/brand/brand.js';
import { getCurrencyDigits } from '../../core/workspaces/workspaceCurrency.js';
import { buildMailboxAddress } from '../../mail/mailboxes/mailboxes.js';

export function serializeWorkspace({ deletedAt, webhookEventTypes, ...workspace }) {
  return {
    ...workspace,
    currencyDigits: getCurrencyDigits(workspace.currency),
    brand: getBrand(workspace),
    supportAddress: buildMailboxAddress(workspace, 'support'),
    captureAddress: buildMailboxAddress(workspace, 'leads'),
  };
}
