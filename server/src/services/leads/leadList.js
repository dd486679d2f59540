import { Op } from 'sequelize';
import { LeadCount } from '../../models/LeadCount.js';
import {
  buildMemberCondition,
  buildSearchCondition,
  buildTagCondition,
} from '../records/listFilters.js';
import { NEWEST_FIRST } from '../records/pagination.js';

const SORT_BY_NAME = { newest: NEWEST_FIRST, score: { field: 'score', direction: 'DESC' } };

// The filters that lead_counts can answer.
const COUNTABLE_FILTERS = ['status', 'source', 'ownerId', 'sort'];

export function buildLeadListQuery(filters) {
  const {
    q: searchText,
    sort = 'newest',
    ownerId,
    minScore,
    tag,
    createdFrom,
    createdBefore,
    ...fieldFilters
  } = filters;
  const conditions = [
    fieldFilters,
    buildMemberCondition('ownerId', ownerId),
    searchText && buildSearchCondition(searchText),
    minScore && { score: { [Op.gte]: minScore } },
    tag && buildTagCondition(tag),
    createdFrom && { createdAt: { [Op.gte]: createdFrom } },
    createdBefore && { createdAt: { [Op.lt]: createdBefore } },
  ];
  return { where: { [Op.and]: conditions.filter(Boolean) }, sort: SORT_BY_NAME[sort] };
}

/** Returns undefined for filters whose count would need a scan of the workspace's leads. */
export async function countLeads({ workspaceId }, filters, where) {
  if (!Object.keys(filters).every((name) => COUNTABLE_FILTERS.includes(name))) {
    return undefined;
  }
  return LeadCount.sum('leadCount', { where: { [Op.and]: [{ workspaceId }, where] } });
}
