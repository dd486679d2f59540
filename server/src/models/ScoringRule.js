import { DataTypes } from 'sequelize';
import { defineSyncedModel } from './defineModel.js';

export const ScoringRule = defineSyncedModel('ScoringRule', 'scoring_rules', {
  field: DataTypes.TEXT,
  operator: DataTypes.TEXT,
  value: DataTypes.TEXT,
  points: DataTypes.INTEGER,
});
