import { DataTypes } from 'sequelize';
import { defineSyncedModel } from './defineModel.js';

export const Survey = defineSyncedModel('Survey', 'surveys', {
  ticketId: DataTypes.UUID,
  token: DataTypes.TEXT,
  sentAt: DataTypes.DATE,
  rating: DataTypes.INTEGER,
  comment: DataTypes.TEXT,
  answeredAt: DataTypes.DATE,
});
