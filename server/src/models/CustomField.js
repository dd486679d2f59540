import { DataTypes } from 'sequelize';
import { defineSyncedModel } from './defineModel.js';

export const CustomField = defineSyncedModel('CustomField', 'custom_fields', {
  entity: DataTypes.TEXT,
  name: DataTypes.TEXT,
  type: DataTypes.TEXT,
  options: DataTypes.ARRAY(DataTypes.TEXT),
  formerOptions: DataTypes.JSONB,
  order: DataTypes.INTEGER,
});
