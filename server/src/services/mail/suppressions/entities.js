import { Op } from 'sequelize';
import { Suppression } from '../../../models/Suppression.js';
import { MARKETING_PERMISSIONS } from '../../core/access/permissions.js';
import { buildSearchCondition } from '../../core/records/listFilters.js';
import { createSuppression, deleteSuppression } from './suppressions.js';
import { SUPPRESSION_EXPORT_COLUMNS } from './exportColumns.js';

export const suppressionEntity = {
  name: 'suppressions',
  schemaName: 'Suppression',
  model: Suppression,
  permissions: MARKETING_PERMISSIONS,
  buildListQuery: ({ q: searchText, ...fieldFilters }) => ({
    where: { [Op.and]: [fieldFilters, buildSearchCondition(searchText)] },
  }),
  exportColumns: SUPPRESSION_EXPORT_COLUMNS,
  operations: { create: createSuppression, delete: deleteSuppression },
};
