import { Activity } from '../../../models/Activity.js';
import { OutgoingMail } from '../../../models/OutgoingMail.js';
import { buildParentVisibilityCondition } from '../access/visibility.js';
import { attachmentTable } from '../files/attachments.js';
import {
  createActivity,
  deleteActivity,
  lockActivityParent,
  lockVisibleParent,
  updateActivity,
} from './activities.js';
import { addParentNames, buildActivityListQuery } from './activityList.js';
import { createActivityReader } from './activityReader.js';
import { PLANNED_KINDS } from './activityRules.js';
import { ACTIVITY_EXPORT_COLUMNS } from './exportColumns.js';
import { listActivityOwners } from './sourceLeads.js';

export const activityEntity = {
  name: 'activities',
  schemaName: 'Activity',
  model: Activity,
  untrackedFields: [
    'attachments',
    'invitation',
    'mail',
    'deliveryStatus',
    'deliveryError',
    'recipientDeliveries',
  ],
  isDerivedRecord: (activity) => activity.kind === 'note' && activity.event !== null,
  references: [
    { field: 'parentId', typeField: 'parentType', onDelete: 'cascade' },
    { field: 'parentOwnerId', entity: 'members', onDelete: 'keep' },
    { field: 'assigneeId', entity: 'members', onDelete: 'restrict' },
    { field: 'byMemberId', entity: 'members', onDelete: 'restrict' },
    { field: 'mentionedMemberIds', entity: 'members', onDelete: 'keep' },
  ],
  setFields: ['mentionedMemberIds', 'attachmentIds'],
  optionalTextFields: ['location'],
  internalTables: [
    attachmentTable,
    {
      model: OutgoingMail,
      references: [{ field: 'activityId', entity: 'activities', onDelete: 'cascade' }],
    },
  ],
  // Each operation also requires the parent's update permission.
  permissions: {
    read: 'workspace.read',
    create: 'workspace.read',
    update: 'workspace.read',
    delete: 'workspace.read',
  },
  ownerField: 'assigneeId',
  openCondition: { kind: PLANNED_KINDS, done: false },
  buildVisibilityCondition: buildParentVisibilityCondition,
  listOwners: listActivityOwners,
  buildListQuery: buildActivityListQuery,
  addDerivedFields: addParentNames,
  createRecordReader: createActivityReader,
  getConflictParent: lockVisibleParent,
  lockParent: lockActivityParent,
  exportColumns: ACTIVITY_EXPORT_COLUMNS,
  operations: { create: createActivity, update: updateActivity, delete: deleteActivity },
};
