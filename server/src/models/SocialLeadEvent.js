import { DataTypes } from 'sequelize';
import { defineTenantModel } from './defineModel.js';

export const SocialLeadEvent = defineTenantModel('SocialLeadEvent', 'social_lead_events', {
  connectionId: DataTypes.UUID,
  externalId: DataTypes.TEXT,
  eventKey: DataTypes.TEXT,
  status: DataTypes.TEXT,
  attemptCount: DataTypes.INTEGER,
  nextAttemptAt: DataTypes.DATE,
});
