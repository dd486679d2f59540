import { DataTypes } from 'sequelize';
import { defineTenantModel } from './defineModel.js';

export const Attachment = defineTenantModel('Attachment', 'attachments', {
  parentEntity: DataTypes.TEXT,
  parentId: DataTypes.UUID,
  byMemberId: DataTypes.UUID,
  fileName: DataTypes.TEXT,
  contentType: DataTypes.TEXT,
  size: DataTypes.INTEGER,
  content: DataTypes.BLOB,
  createdAt: DataTypes.DATE,
});
