import { DataTypes } from 'sequelize';
import { defineTenantModel } from './defineModel.js';

export const RecordAlias = defineTenantModel('RecordAlias', 'record_aliases', {
  recordId: DataTypes.UUID,
  isReplacement: DataTypes.BOOLEAN,
  aliasedAt: DataTypes.DATE,
});
