import { accountsFeature } from './accounts.js';
import { dataTransferFeature } from './dataTransfer.js';
import { integrationsFeature } from './integrations.js';
import { leadsFeature } from './leads.js';
import { marketingFeature } from './marketing.js';
import { organizingFeature } from './organizing.js';
import { reportsFeature } from './reports.js';
import { salesFeature } from './sales.js';
import { supportFeature } from './support.js';
import { syncFeature } from './sync.js';
import { workflowsFeature } from './workflows.js';

/**
 * What one area of the product contributes to the server. Every list is optional.
 * @typedef {object} Feature
 * @property {import('../services/core/records/entityRegistry.js').Entity[]} [entities]
 * @property {import('express').Router[]} [publicRouters] No token, body parser or contract check.
 * @property {import('express').Router[]} [accountRouters] Contract check; no membership check.
 * @property {import('express').Router[]} [workspaceRouters] Requests have `request.context`.
 * @property {import('../queues/workers.js').QueueDefinition[]} [queues]
 * @property {import('../queues/workers.js').Schedule[]} [schedules]
 * @property {{ eventName: string, handleEvent: Function }[]} [eventListeners]
 * @property {Function[]} [networkListeners] Each starts a listener and returns its stop function.
 */

// syncFeature is last, so that a fixed path such as /leads/tags precedes its /leads/:id.
const FEATURES = [
  accountsFeature,
  leadsFeature,
  salesFeature,
  supportFeature,
  marketingFeature,
  workflowsFeature,
  reportsFeature,
  dataTransferFeature,
  organizingFeature,
  integrationsFeature,
  syncFeature,
];

/** @param {keyof Feature} listName */
export function collectFromFeatures(listName) {
  return FEATURES.flatMap((feature) => feature[listName] ?? []);
}
