import { literal, Op } from 'sequelize';
import { listRecordEntities } from '../records/entityRegistry.js';
import { loadReferencedRecords } from '../records/referencedRecords.js';

const PARENT_REFERENCE = { field: 'parentId', typeField: 'parentType' };

const SORT_BY_NAME = {
  newest: { field: 'at', direction: 'DESC' },
  dueAt: { field: 'dueAt', direction: 'ASC' },
};

/** A filter that an entity declares in `timeline` selects its parents; any other matches a field. */
function buildFilterCondition(context, filterName, value) {
  const entity = listRecordEntities().find(({ timeline }) => timeline?.filterName === filterName);
  return entity
    ? literal(`parent_id = ANY (ARRAY(${entity.timeline.buildParentIdsSql(context, value)}))`)
    : { [filterName]: value };
}

export function buildActivityListQuery(filters, context) {
  const { sort = 'newest', dueFrom, dueBefore, ...otherFilters } = filters;
  const conditions = [
    ...Object.entries(otherFilters).map(([name, value]) =>
      buildFilterCondition(context, name, value),
    ),
    dueFrom && { dueAt: { [Op.gte]: dueFrom } },
    dueBefore && { dueAt: { [Op.lt]: dueBefore } },
    sort === 'dueAt' && { dueAt: { [Op.ne]: null } },
  ];
  return {
    where: { [Op.and]: conditions.filter(Boolean) },
    sort: { ...SORT_BY_NAME[sort], readsIdsFirst: Boolean(filters.companyId) },
  };
}

export async function addParentNames(context, records) {
  const parents = await loadReferencedRecords(context, [PARENT_REFERENCE], records);
  return records.map((record) => ({
    ...record,
    parentName: parents.get(record.parentId)?.title ?? null,
  }));
}
