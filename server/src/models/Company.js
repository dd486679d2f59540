import { DataTypes } from 'sequelize';
import { defineSyncedModel } from './defineModel.js';

export const Company = defineSyncedModel('Company', 'companies', {
  name: DataTypes.TEXT,
  domain: DataTypes.TEXT,
  phone: DataTypes.TEXT,
  address: DataTypes.TEXT,
  ownerId: DataTypes.UUID,
  tags: DataTypes.ARRAY(DataTypes.TEXT),
  importId: DataTypes.UUID,
  customFields: DataTypes.JSONB,
});
