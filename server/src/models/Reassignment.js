import { DataTypes } from 'sequelize';
import { defineTenantModel } from './defineModel.js';

export const Reassignment = defineTenantModel('Reassignment', 'reassignments', {
  memberId: DataTypes.UUID,
  targetMemberId: DataTypes.UUID,
  byMemberId: DataTypes.UUID,
  entities: DataTypes.ARRAY(DataTypes.TEXT),
});
