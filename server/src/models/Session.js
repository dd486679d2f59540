import { DataTypes } from 'sequelize';
import { buildIdAttribute, defineModel } from './defineModel.js';

export const Session = defineModel('Session', 'sessions', {
  id: buildIdAttribute(),
  userId: DataTypes.UUID,
  workspaceId: DataTypes.UUID,
  deviceName: DataTypes.TEXT,
});
