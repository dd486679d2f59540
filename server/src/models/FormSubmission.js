import { DataTypes } from 'sequelize';
import { defineTenantModel } from './defineModel.js';

export const FormSubmission = defineTenantModel('FormSubmission', 'form_submissions', {
  leadId: DataTypes.UUID,
  fingerprint: DataTypes.TEXT,
  clientKey: DataTypes.TEXT,
  emailKey: DataTypes.TEXT,
  allowsMail: DataTypes.BOOLEAN,
  consent: DataTypes.JSONB,
  createdAt: DataTypes.DATE,
});
