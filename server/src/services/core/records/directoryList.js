import { Op } from 'sequelize';
import { buildMemberCondition } from './listFilters.js';
import { NEWEST_FIRST } from './pagination.js';

const SORT_BY_NAME = {
  newest: NEWEST_FIRST,
  // The phone compares code points, as the "C" collation does.
  name: {
    field: 'name',
    direction: 'ASC',
    buildKeySql: (valueSql) => `normalize_search_text(${valueSql}) COLLATE "C"`,
  },
};

/** The list query of an entity that has a `name` and an `ownerId`, such as contacts. */
export function buildDirectoryListQuery(filters, searchCondition) {
  const { sort = 'newest', ownerId, ...fieldFilters } = filters;
  const conditions = [fieldFilters, buildMemberCondition('ownerId', ownerId), searchCondition];
  return { where: { [Op.and]: conditions }, sort: SORT_BY_NAME[sort] };
}
