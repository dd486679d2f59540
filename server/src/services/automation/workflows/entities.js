import { Workflow } from '../../../models/Workflow.js';
import { WorkflowEvent } from '../../../models/WorkflowEvent.js';
import { WorkflowRun } from '../../../models/WorkflowRun.js';
import { SETTINGS_PERMISSIONS } from '../../core/access/permissions.js';
import { addParentNames } from '../../core/timeline/activityList.js';
import {
  createWorkflow,
  deleteWorkflow,
  disableBrokenWorkflow,
  updateWorkflow,
} from './workflows.js';

export const workflowEntity = {
  name: 'workflows',
  schemaName: 'Workflow',
  model: Workflow,
  parentType: 'workflow',
  getTitle: (workflow) => workflow.name,
  references: [
    { field: 'conditions', key: 'value', entity: 'members', onDelete: 'keep' },
    { field: 'conditions', key: 'value', entity: 'stages', onDelete: 'keep' },
    { field: 'conditions', key: 'value', entity: 'pipelines', onDelete: 'keep' },
    { field: 'conditions', key: 'value', entity: 'capture-sources', onDelete: 'keep' },
    { field: 'actions', key: 'value', entity: 'stages', onDelete: 'keep' },
    { field: 'actions', key: 'memberId', entity: 'members', onDelete: 'keep' },
    { field: 'actions', key: 'templateId', entity: 'templates', onDelete: 'keep' },
    { field: 'actions', key: 'sequenceId', entity: 'sequences', onDelete: 'keep' },
  ],
  dependent: {
    customFieldClauses: [{ path: 'conditions' }, { path: 'actions' }],
    handleOptionLoss: disableBrokenWorkflow,
    lossHandlers: {
      'capture-sources': disableBrokenWorkflow,
      'custom-fields': disableBrokenWorkflow,
      members: disableBrokenWorkflow,
      pipelines: disableBrokenWorkflow,
      sequences: disableBrokenWorkflow,
      stages: disableBrokenWorkflow,
      templates: disableBrokenWorkflow,
    },
  },
  permissions: SETTINGS_PERMISSIONS,
  operations: { create: createWorkflow, update: updateWorkflow, delete: deleteWorkflow },
};

export const workflowRunEntity = {
  name: 'workflow-runs',
  schemaName: 'WorkflowRun',
  model: WorkflowRun,
  isDerived: true,
  references: [
    // RUN_DELETION_TASK deletes them after the workflow.
    { field: 'workflowId', entity: 'workflows', onDelete: 'keep' },
    { field: 'parentId', typeField: 'parentType', onDelete: 'keep' },
  ],
  internalTables: [
    {
      model: WorkflowEvent,
      references: [{ field: 'parentId', typeField: 'parentType', onDelete: 'keep' }],
    },
  ],
  permissions: { read: 'settings.manage' },
  buildListQuery: (where) => ({ where, sort: { field: 'sequenceNumber', direction: 'DESC' } }),
  addDerivedFields: addParentNames,
};
