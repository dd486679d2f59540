import { DataTypes } from 'sequelize';
import { defineSyncedModel } from './defineModel.js';

export const Template = defineSyncedModel('Template', 'templates', {
  kind: DataTypes.TEXT,
  name: DataTypes.TEXT,
  subject: DataTypes.TEXT,
  body: DataTypes.TEXT,
  enabled: DataTypes.BOOLEAN,
  authorId: DataTypes.UUID,
});
