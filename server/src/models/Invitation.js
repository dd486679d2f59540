import { DataTypes } from 'sequelize';
import { defineSyncedModel } from './defineModel.js';

export const Invitation = defineSyncedModel('Invitation', 'invitations', {
  email: DataTypes.TEXT,
  role: DataTypes.TEXT,
  invitedByName: DataTypes.TEXT,
  expiresAt: DataTypes.DATE,
});
