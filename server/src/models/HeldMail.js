import { DataTypes } from 'sequelize';
import { defineSyncedModel } from './defineModel.js';

export const HeldMail = defineSyncedModel('HeldMail', 'held_mails', {
  mailbox: DataTypes.TEXT,
  reason: DataTypes.TEXT,
  name: DataTypes.TEXT,
  address: DataTypes.TEXT,
  subject: DataTypes.TEXT,
  excerpt: DataTypes.TEXT,
});
