import { DataTypes } from 'sequelize';
import { defineSyncedModel } from './defineModel.js';

export const Stage = defineSyncedModel('Stage', 'stages', {
  pipelineId: DataTypes.UUID,
  name: DataTypes.TEXT,
  order: DataTypes.INTEGER,
  probability: DataTypes.INTEGER,
  replacementStageId: DataTypes.UUID,
});
