import { DataTypes } from 'sequelize';
import { defineTenantModel } from './defineModel.js';

export const CampaignRecipient = defineTenantModel('CampaignRecipient', 'campaign_recipients', {
  campaignId: DataTypes.UUID,
  leadId: DataTypes.UUID,
  contactId: DataTypes.UUID,
  contactName: DataTypes.TEXT,
  email: DataTypes.TEXT,
  firstName: DataTypes.TEXT,
  lastName: DataTypes.TEXT,
  company: DataTypes.TEXT,
  status: DataTypes.TEXT,
  lastError: DataTypes.TEXT,
  failureReason: DataTypes.TEXT,
  isHardBounce: DataTypes.BOOLEAN,
  deferredAt: DataTypes.DATE,
  nextAttemptAt: DataTypes.DATE,
  sentAt: DataTypes.DATE,
  openedAt: DataTypes.DATE,
  clickedAt: DataTypes.DATE,
  bouncedAt: DataTypes.DATE,
  complainedAt: DataTypes.DATE,
  unsubscribedAt: DataTypes.DATE,
  convertedAt: DataTypes.DATE,
  lastLink: DataTypes.TEXT,
  lastLinkAt: DataTypes.DATE,
  scannedAt: DataTypes.DATE,
});
