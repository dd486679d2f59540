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
  endsAt: DataTypes.DATE,
  location: DataTypes.TEXT,
  reminderMinutes: DataTypes.INTEGER,
  guests: DataTypes.JSONB,
  invitation: DataTypes.JSONB,
  outcome: DataTypes.TEXT,
  mentionedMemberIds: DataTypes.ARRAY(DataTypes.UUID),
  attachmentIds: DataTypes.ARRAY(DataTypes.UUID),
  done: DataTypes.BOOLEAN,
  assigneeId: DataTypes.UUID,
  byMemberId: DataTypes.UUID,
  at: DataTypes.DATE,
  ...MAIL_ATTRIBUTES,
});
