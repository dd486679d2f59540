import { DataTypes } from 'sequelize';
import { defineTenantModel } from './defineModel.js';

export const MemberMailbox = defineTenantModel('MemberMailbox', 'member_mailboxes', {
  memberId: DataTypes.UUID,
  loggingToken: DataTypes.TEXT,
  signature: DataTypes.TEXT,
});
