import { WebhookEndpoint } from '../../../models/WebhookEndpoint.js';
import {
  deleteWebhookEndpoint,
  getEndpointTitle,
  updateWebhookEndpoint,
} from './webhookEndpoints.js';

// Creating an endpoint returns its secret once, so that is a direct call.
export const webhookEndpointEntity = {
  name: 'webhook-endpoints',
  schemaName: 'WebhookEndpoint',
  model: WebhookEndpoint,
  parentType: 'webhook_endpoint',
  getTitle: getEndpointTitle,
  untrackedFields: ['failingSince'],
  setFields: ['eventTypes'],
  permissions: { read: 'workspace.manage', update: 'workspace.manage', delete: 'workspace.manage' },
  operations: { update: updateWebhookEndpoint, delete: deleteWebhookEndpoint },
};
