import { DataTypes } from 'sequelize';
import { defineTenantModel } from './defineModel.js';

export const CompanyAlias = defineTenantModel('CompanyAlias', 'company_aliases', {
  companyId: DataTypes.UUID,
  name: DataTypes.TEXT,
  domain: DataTypes.TEXT,
});
