import { DataTypes } from 'sequelize';
import { defineSyncedModel } from './defineModel.js';

export const WorkflowRun = defineSyncedModel('WorkflowRun', 'workflow_runs', {
  sequenceNumber: DataTypes.BIGINT,
  workflowId: DataTypes.UUID,
  originEventId: DataTypes.UUID,
  isAutomatedMail: DataTypes.BOOLEAN,
  formMailState: DataTypes.TEXT,
  historySequenceNumber: DataTypes.BIGINT,
  mailDueAt: DataTypes.DATE,
  parentType: DataTypes.TEXT,
  parentId: DataTypes.UUID,
  status: DataTypes.TEXT,
  stopReason: DataTypes.TEXT,
  steps: DataTypes.JSONB,
});
