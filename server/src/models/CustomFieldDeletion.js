import { DataTypes } from 'sequelize';
import { defineTenantModel } from './defineModel.js';

export const CustomFieldDeletion = defineTenantModel(
  'CustomFieldDeletion',
  'custom_field_deletions',
  {
    entity: DataTypes.TEXT,
  },
);
