import { DataTypes } from 'sequelize';
import { defineSyncedModel } from './defineModel.js';

export const StageChange = defineSyncedModel('StageChange', 'stage_changes', {
  opportunityId: DataTypes.UUID,
  parentOwnerId: DataTypes.UUID,
  fromStageId: DataTypes.UUID,
  fromStageName: DataTypes.TEXT,
  toStageId: DataTypes.UUID,
  toStageName: DataTypes.TEXT,
  at: DataTypes.DATE,
  byMemberId: DataTypes.UUID,
});
