import { DataTypes } from 'sequelize';
import { defineSyncedModel } from './defineModel.js';

export const Suppression = defineSyncedModel('Suppression', 'suppressions', {
  email: DataTypes.TEXT,
  reason: DataTypes.TEXT,
});
