import { ForwardingRoute } from '../../../models/ForwardingRoute.js';
import { deleteForwardingRoute } from './forwardingRoutes.js';

export const forwardingRouteEntity = {
  name: 'forwarding-routes',
  schemaName: 'ForwardingRoute',
  model: ForwardingRoute,
  untrackedFields: ['confirmationCode', 'confirmationUrl', 'testSentAt'],
  permissions: { read: 'settings.manage', delete: 'workspace.manage' },
  operations: { delete: deleteForwardingRoute },
};
