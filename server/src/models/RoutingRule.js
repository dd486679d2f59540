import { DataTypes } from 'sequelize';
import { defineSyncedModel } from './defineModel.js';

export const RoutingRule = defineSyncedModel('RoutingRule', 'routing_rules', {
  order: DataTypes.INTEGER,
  conditionField: DataTypes.TEXT,
  conditionValue: DataTypes.TEXT,
  targetMemberIds: DataTypes.ARRAY(DataTypes.UUID),
  mode: DataTypes.TEXT,
});
