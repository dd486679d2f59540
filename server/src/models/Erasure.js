import { DataTypes } from 'sequelize';
import { defineTenantModel } from './defineModel.js';

export const Erasure = defineTenantModel('Erasure', 'erasures', {
  actorId: DataTypes.UUID,
  encryptedPerson: DataTypes.TEXT,
  tableName: DataTypes.TEXT,
  lastKey: DataTypes.JSONB,
  createdAt: DataTypes.DATE,
  completedAt: DataTypes.DATE,
});
