import { DataTypes } from 'sequelize';
import { defineSyncedModel } from './defineModel.js';

export const Contact = defineSyncedModel('Contact', 'contacts', {
  name: DataTypes.TEXT,
  email: DataTypes.TEXT,
  phone: DataTypes.TEXT,
  company: DataTypes.TEXT,
  companyId: DataTypes.UUID,
  leadId: DataTypes.UUID,
  customFields: DataTypes.JSONB,
});
