import { DataTypes } from 'sequelize';
import { defineSyncedModel } from './defineModel.js';
import { MAIL_ATTRIBUTES } from './mailAttributes.js';

export const Activity = defineSyncedModel('Activity', 'activities', {
  parentType: DataTypes.TEXT,
  parentId: DataTypes.UUID,
  parentOwnerId: DataTypes.UUID,
  kind: DataTypes.TEXT,
  body: DataTypes.TEXT,
  event: DataTypes.JSONB,
  dueAt: DataTypes.DATE,
  done: DataTypes.BOOLEAN,
  assigneeId: DataTypes.UUID,
  byMemberId: DataTypes.UUID,
  at: DataTypes.DATE,
  ...MAIL_ATTRIBUTES,
});
