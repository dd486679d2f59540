import { DataTypes } from 'sequelize';
import { defineTenantModel } from './defineModel.js';

export const AudienceBatch = defineTenantModel('AudienceBatch', 'audience_batches', {
  campaignId: DataTypes.UUID,
  startIndex: DataTypes.INTEGER,
  emails: DataTypes.ARRAY(DataTypes.TEXT),
  leadMatches: DataTypes.ARRAY(DataTypes.BOOLEAN),
  contactMatches: DataTypes.ARRAY(DataTypes.BOOLEAN),
});
