import { DataTypes } from 'sequelize';
import { defineSyncedModel } from './defineModel.js';

export const SavedView = defineSyncedModel('SavedView', 'saved_views', {
  memberId: DataTypes.UUID,
  entity: DataTypes.TEXT,
  shared: DataTypes.BOOLEAN,
  name: DataTypes.TEXT,
  filters: DataTypes.JSONB,
});
