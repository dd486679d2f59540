import { DataTypes } from 'sequelize';
import { defineSyncedModel } from './defineModel.js';

export const CampaignPause = defineSyncedModel('CampaignPause', 'campaign_pauses', {
  reason: DataTypes.TEXT,
  sentCount: DataTypes.INTEGER,
  affectedCount: DataTypes.INTEGER,
  maxRate: DataTypes.DOUBLE,
  resumedAt: DataTypes.DATE,
});
