import { DataTypes } from 'sequelize';
import { defineSyncedModel } from './defineModel.js';

export const Target = defineSyncedModel('Target', 'targets', {
  memberId: DataTypes.UUID,
  month: DataTypes.TEXT,
  amount: DataTypes.DECIMAL(12, 2),
});
