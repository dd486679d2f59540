import { Op } from 'sequelize';
import { buildVisibilitySql, getVisibleOwnerId } from '../../core/access/visibility.js';
import {
  buildMemberCondition,
  buildSearchCondition,
  buildTagCondition,
} from '../../core/records/listFilters.js';
import { NEWEST_FIRST } from '../../core/records/pagination.js';
import { queryPreparedRows } from '../../core/records/rowStatements.js';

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
    sourceRef,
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
    sourceRef && { [Op.or]: { sourceRef, otherSourceRefs: { [Op.contains]: [sourceRef] } } },
    createdFrom && { createdAt: { [Op.gte]: createdFrom } },
    createdBefore && { createdAt: { [Op.lt]: createdBefore } },
  ];
  return { where: { [Op.and]: conditions.filter(Boolean) }, sort: SORT_BY_NAME[sort] };
}

/** Returns undefined for filters whose count would need a scan of the workspace's leads. */
export async function countLeads(context, filters) {
  if (!Object.keys(filters).every((name) => COUNTABLE_FILTERS.includes(name))) {
    return undefined;
  }

  const { status = null, source = null, ownerId = null } = filters;
  const visibleOwnerId = getVisibleOwnerId(context, 'leads.readAll');
  const [{ leadCount }] = await queryPreparedRows(
    context,
    `SELECT coalesce(sum(lead_count), 0)::integer AS "leadCount" FROM lead_counts
     WHERE workspace_id = $workspaceId
       AND ($status::text[] IS NULL OR status = ANY($status))
       AND ($source::text[] IS NULL OR source = ANY($source))
       AND ($ownerId::text IS NULL OR coalesce(owner_id::text, 'none') = lower($ownerId))
       AND ${buildVisibilitySql('owner_id')}`,
    { status, source, ownerId, visibleOwnerId },
  );
  return leadCount;
}
