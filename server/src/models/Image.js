import { DataTypes } from 'sequelize';
import { defineTenantModel } from './defineModel.js';

export const Image = defineTenantModel('Image', 'images', {
  fileName: DataTypes.TEXT,
  content: DataTypes.BLOB,
  isUsed: DataTypes.BOOLEAN,
  isMailed: DataTypes.BOOLEAN,
  createdAt: DataTypes.DATE,
});
