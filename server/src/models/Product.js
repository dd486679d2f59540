import { DataTypes } from 'sequelize';
import { defineSyncedModel } from './defineModel.js';

export const Product = defineSyncedModel('Product', 'products', {
  name: DataTypes.TEXT,
  sku: DataTypes.TEXT,
  unitPrice: DataTypes.DECIMAL,
  taxPercent: DataTypes.DECIMAL,
  active: DataTypes.BOOLEAN,
});
