import { Activity } from '../../../models/Activity.js';
import { buildParentVisibilityCondition } from '../access/visibility.js';
import { createActivity, deleteActivity, lockVisibleParent, updateActivity } from './activities.js';
import { addParentNames, buildActivityListQuery } from './activityList.js';

export const activityEntity = {
  name: 'activities',
  schemaName: 'Activity',
  model: Activity,
  // Each operation also requires the parent's update permission.
  permissions: {
    read: 'workspace.read',
    create: 'workspace.read',
    update: 'workspace.read',
    delete: 'workspace.read',
  },
  ownerField: 'assigneeId',
  openCondition: { kind: 'task', done: false },
  buildVisibilityCondition: buildParentVisibilityCondition,
  buildListQuery: buildActivityListQuery,
  addDerivedFields: addParentNames,
  getConflictParent: lockVisibleParent,
  operations: { create: createActivity, update: updateActivity, delete: deleteActivity },
};
