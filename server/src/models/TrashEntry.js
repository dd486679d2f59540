import { DataTypes } from 'sequelize';
import { defineTenantModel } from './defineModel.js';

export const TrashEntry = defineTenantModel('TrashEntry', 'trash_entries', {
  entity: DataTypes.TEXT,
  state: DataTypes.TEXT,
  fields: DataTypes.JSONB,
  title: DataTypes.TEXT,
  contactName: DataTypes.TEXT,
  ownerId: DataTypes.UUID,
  deletedAt: DataTypes.DATE,
  deletedBy: DataTypes.JSONB,
  restoredBy: DataTypes.JSONB,
  hasFailed: DataTypes.BOOLEAN,
});
