import { DataTypes } from 'sequelize';
import { defineTenantModel } from './defineModel.js';

export const PipelineMovement = defineTenantModel('PipelineMovement', 'pipeline_movements', {
  opportunityId: DataTypes.UUID,
  kind: DataTypes.TEXT,
  amount: DataTypes.DECIMAL(12, 2),
  ownerId: DataTypes.UUID,
  pipelineId: DataTypes.UUID,
  counterpartOwnerId: DataTypes.UUID,
  counterpartPipelineId: DataTypes.UUID,
  at: DataTypes.DATE,
  editedAt: DataTypes.DATE,
});
