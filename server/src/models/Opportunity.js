import { DataTypes } from 'sequelize';
import { defineSyncedModel } from './defineModel.js';

export const Opportunity = defineSyncedModel('Opportunity', 'opportunities', {
  contactId: DataTypes.UUID,
  companyId: DataTypes.UUID,
  erasedAt: DataTypes.DATE,
  leadId: DataTypes.UUID,
  otherLeadIds: DataTypes.ARRAY(DataTypes.UUID),
  participants: DataTypes.JSONB,
  title: DataTypes.TEXT,
  amount: DataTypes.DECIMAL(12, 2),
  stageId: DataTypes.UUID,
  closeDate: DataTypes.DATEONLY,
  plannedCloseDate: DataTypes.DATEONLY,
  slippedFromDate: DataTypes.DATEONLY,
  slippedAt: DataTypes.DATE,
  ownerId: DataTypes.UUID,
  status: DataTypes.TEXT,
  lostReason: DataTypes.TEXT,
  tags: DataTypes.ARRAY(DataTypes.TEXT),
  externalIds: DataTypes.JSONB,
  importId: DataTypes.UUID,
  customFields: DataTypes.JSONB,
});
