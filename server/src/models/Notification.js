import { DataTypes } from 'sequelize';
import { defineSyncedModel } from './defineModel.js';

export const Notification = defineSyncedModel('Notification', 'notifications', {
  memberId: DataTypes.UUID,
  kind: DataTypes.TEXT,
  title: DataTypes.TEXT,
  parentType: DataTypes.TEXT,
  parentId: DataTypes.UUID,
  read: DataTypes.BOOLEAN,
  notifiedAt: DataTypes.DATE,
});
