import { DataTypes } from 'sequelize';
import { defineSyncedModel } from './defineModel.js';

export const Pipeline = defineSyncedModel('Pipeline', 'pipelines', {
  name: DataTypes.TEXT,
  order: DataTypes.INTEGER,
  isDeleting: DataTypes.BOOLEAN,
});
