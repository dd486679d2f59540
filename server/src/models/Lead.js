import { DataTypes } from 'sequelize';
import { defineSyncedModel } from './defineModel.js';

export const Lead = defineSyncedModel('Lead', 'leads', {
  firstName: DataTypes.TEXT,
  lastName: DataTypes.TEXT,
  email: DataTypes.TEXT,
  phone: DataTypes.TEXT,
  company: DataTypes.TEXT,
  companyId: DataTypes.UUID,
  erasedAt: DataTypes.DATE,
  jobTitle: DataTypes.TEXT,
  address: DataTypes.TEXT,
  otherEmails: DataTypes.ARRAY(DataTypes.TEXT),
  otherPhones: DataTypes.ARRAY(DataTypes.TEXT),
  nonDuplicateIds: DataTypes.ARRAY(DataTypes.UUID),
  source: DataTypes.TEXT,
  sourceRef: DataTypes.TEXT,
  otherSourceRefs: DataTypes.ARRAY(DataTypes.TEXT),
  consent: DataTypes.JSONB,
  status: DataTypes.TEXT,
  score: DataTypes.INTEGER,
  scoreBreakdown: DataTypes.JSONB,
  ownerId: DataTypes.UUID,
  tags: DataTypes.ARRAY(DataTypes.TEXT),
  disqualifyReason: DataTypes.TEXT,
  convertedAt: DataTypes.DATE,
  customFields: DataTypes.JSONB,
});
