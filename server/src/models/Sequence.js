import { DataTypes } from 'sequelize';
import { defineSyncedModel } from './defineModel.js';

export const Sequence = defineSyncedModel('Sequence', 'sequences', {
  name: DataTypes.TEXT,
  enabled: DataTypes.BOOLEAN,
  sendWindow: DataTypes.JSONB,
  steps: DataTypes.JSONB,
});
