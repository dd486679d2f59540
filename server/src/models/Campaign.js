import { DataTypes } from 'sequelize';
import { defineSyncedModel } from './defineModel.js';

export const Campaign = defineSyncedModel('Campaign', 'campaigns', {
  name: DataTypes.TEXT,
  subject: DataTypes.TEXT,
  body: DataTypes.TEXT,
  segment: DataTypes.JSONB,
  state: DataTypes.TEXT,
  scheduledAt: DataTypes.DATE,
  startedAt: DataTypes.DATE,
  finishedAt: DataTypes.DATE,
  sentByMemberId: DataTypes.UUID,
  throttledRate: DataTypes.INTEGER,
  deferredAt: DataTypes.DATE,
  nextAttemptAt: DataTypes.DATE,
  errorCode: DataTypes.TEXT,
  recipientCount: DataTypes.INTEGER,
  skippedCount: DataTypes.INTEGER,
  failedCount: DataTypes.INTEGER,
  sentCount: DataTypes.INTEGER,
  openedCount: DataTypes.INTEGER,
  clickedCount: DataTypes.INTEGER,
  bouncedCount: DataTypes.INTEGER,
  hardBouncedCount: DataTypes.INTEGER,
  complainedCount: DataTypes.INTEGER,
  unsubscribedCount: DataTypes.INTEGER,
  convertedCount: DataTypes.INTEGER,
});
