import { DataTypes } from 'sequelize';
import { defineSyncedModel } from './defineModel.js';

export const Contact = defineSyncedModel('Contact', 'contacts', {
  name: DataTypes.TEXT,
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
  ownerId: DataTypes.UUID,
  tags: DataTypes.ARRAY(DataTypes.TEXT),
  leadId: DataTypes.UUID,
  otherLeadIds: DataTypes.ARRAY(DataTypes.UUID),
  importId: DataTypes.UUID,
  consent: DataTypes.JSONB,
  customFields: DataTypes.JSONB,
});
