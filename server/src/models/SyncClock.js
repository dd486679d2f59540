import { DataTypes } from 'sequelize';
import { defineModel } from './defineModel.js';

export const SyncClock = defineModel('SyncClock', 'sync_clocks', {
  workspaceId: { type: DataTypes.UUID, primaryKey: true },
  epoch: DataTypes.UUID,
});
