import { registerBatchTasks } from '../services/core/batchTasks/batchTasks.js';
import { registerBulkActions } from '../services/core/bulkJobs/bulkActions.js';
import { registerChangeListeners } from '../services/core/events/changeEvents.js';
import { registerEventListeners } from '../services/core/events/domainEvents.js';
import { registerEntities } from '../services/core/records/entityRegistry.js';
import { registerMailPreconditions } from '../services/mail/delivery/preconditions.js';
import { registerMailboxHandlers } from '../services/mail/inbound/mailRouting.js';
import { accountsFeature } from './accounts.js';
import { automationFeature } from './automation.js';
import { coreFeature } from './core.js';
import { customersFeature } from './customers.js';
import { dataTransferFeature } from './dataTransfer.js';
import { governanceFeature } from './governance.js';
import { insightsFeature } from './insights.js';
import { mailFeature } from './mail.js';
import { marketingFeature } from './marketing.js';
import { salesFeature } from './sales.js';
import { supportFeature } from './support.js';
import { vendorsFeature } from './vendors.js';

/**
 * What one area of the product contributes to the server. Every list is optional.
 * @typedef {object} Feature
 * @property {import('../services/core/records/entityRegistry.js').Entity[]} [entities]
 * @property {import('../services/core/bulkJobs/bulkActions.js').BulkAction[]} [bulkActions]
 * @property {import('../services/core/batchTasks/batchTasks.js').BatchTaskDefinition[]} [batchTasks]
 * @property {import('express').Router[]} [publicRouters] No token, body parser or contract check.
 * @property {import('express').Router[]} [accountRouters] Contract check; no membership check.
 * @property {import('express').Router[]} [workspaceRouters] Requests have `request.context`.
 * @property {import('../queues/workers.js').QueueDefinition[]} [queues]
 * @property {import('../queues/workers.js').Schedule[]} [schedules]
 * @property {{ eventName: string, handleEvent: Function }[]} [eventListeners]
 * @property {import('../services/core/events/changeEvents.js').ChangeListener[]} [changeListeners]
 * @property {import('../services/mail/inbound/mailRouting.js').MailboxHandler[]} [mailboxHandlers]
 * @property {import('../services/mail/delivery/preconditions.js').MailPrecondition[]} [mailPreconditions]
 * @property {Function[]} [networkListeners] Each starts a listener and returns its stop function.
 */

// coreFeature is last, so that a fixed path such as /leads/tags precedes its /leads/:id.
const FEATURES = [
  customersFeature,
  mailFeature,
  vendorsFeature,
  salesFeature,
  supportFeature,
  marketingFeature,
  automationFeature,
  accountsFeature,
  governanceFeature,
  insightsFeature,
  dataTransferFeature,
  coreFeature,
];

/** @param {keyof Feature} listName */
export function collectFromFeatures(listName) {
  return FEATURES.flatMap((feature) => feature[listName] ?? []);
}

/** Fills the registries through which a lower area reaches a higher one. */
export function registerFeatures() {
  registerEntities(collectFromFeatures('entities'));
  registerBulkActions(collectFromFeatures('bulkActions'));
  registerBatchTasks(collectFromFeatures('batchTasks'));
  registerEventListeners(collectFromFeatures('eventListeners'));
  registerChangeListeners(collectFromFeatures('changeListeners'));
  registerMailboxHandlers(collectFromFeatures('mailboxHandlers'));
  registerMailPreconditions(collectFromFeatures('mailPreconditions'));
}
