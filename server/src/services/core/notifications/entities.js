import { Notification } from '../../../models/Notification.js';
import { buildNotificationVisibilityCondition } from '../access/visibility.js';
import { updateNotification } from './notifications.js';

export const notificationEntity = {
  name: 'notifications',
  schemaName: 'Notification',
  model: Notification,
  isDerived: true,
  references: [
    { field: 'parentId', typeField: 'parentType', onDelete: 'cascade' },
    { field: 'memberId', entity: 'members', onDelete: 'restrict' },
  ],
  permissions: { read: 'workspace.read', update: 'workspace.read' },
  buildVisibilityCondition: buildNotificationVisibilityCondition,
  isPrivate: true,
  operations: { update: updateNotification },
};
