import { DataTypes } from 'sequelize';
import { defineTenantModel } from './defineModel.js';

export const WorkflowEvent = defineTenantModel('WorkflowEvent', 'workflow_events', {
  sequenceNumber: DataTypes.BIGINT,
  trigger: DataTypes.TEXT,
  workflowIds: DataTypes.ARRAY(DataTypes.UUID),
  parentType: DataTypes.TEXT,
  parentId: DataTypes.UUID,
  runValues: DataTypes.JSONB,
});
