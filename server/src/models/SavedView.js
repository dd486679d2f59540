import { DataTypes } from 'sequelize';
import { defineSyncedModel } from './defineModel.js';

export const SavedView = defineSyncedModel('SavedView', 'saved_views', {
  memberId: DataTypes.UUID,
  name: DataTypes.TEXT,
  filters: DataTypes.JSONB,
});
