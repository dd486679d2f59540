import { DataTypes } from 'sequelize';
import { defineTenantModel } from './defineModel.js';

export const SpamRecord = defineTenantModel('SpamRecord', 'spam_records', {
  heldMailId: DataTypes.UUID,
  tableName: DataTypes.TEXT,
  fields: DataTypes.JSONB,
  content: DataTypes.BLOB,
});
