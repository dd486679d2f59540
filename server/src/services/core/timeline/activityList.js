import { groupBy } from 'es-toolkit';
import { literal, Op } from 'sequelize';
import { sequelize } from '../../../config/database.js';
import { getLeadName } from '../people/personNames.js';
import { findEntityByParentType } from '../records/entityRegistry.js';
import { findRecords } from '../records/recordStore.js';

const SORT_BY_NAME = {
  newest: { field: 'at', direction: 'DESC' },
  dueAt: { field: 'dueAt', direction: 'ASC' },
};

const NAME_GETTER_BY_PARENT_TYPE = {
  lead: getLeadName,
  contact: (contact) => contact.name,
  opportunity: (opportunity) => opportunity.title,
  ticket: (ticket) => ticket.subject,
};

/** Matches the activities of a contact and of every record that belongs to it. */
function buildContactCondition({ workspaceId }, contactId) {
  const workspaceSql = `workspace_id = ${sequelize.escape(workspaceId)}`;
  const contactIdSql = sequelize.escape(contactId);

  return literal(`parent_id = ANY (ARRAY(
    SELECT unnest(ARRAY[id, lead_id]) FROM contacts WHERE ${workspaceSql} AND id = ${contactIdSql}
    UNION ALL
    SELECT unnest(ARRAY[id, lead_id]) FROM opportunities
    WHERE ${workspaceSql} AND contact_id = ${contactIdSql}
    UNION ALL
    SELECT id FROM tickets WHERE ${workspaceSql} AND contact_id = ${contactIdSql}
  ))`);
}

export function buildActivityListQuery(filters, context) {
  const { sort = 'newest', contactId, dueFrom, dueBefore, ...fieldFilters } = filters;
  const conditions = [
    fieldFilters,
    contactId && buildContactCondition(context, contactId),
    dueFrom && { dueAt: { [Op.gte]: dueFrom } },
    dueBefore && { dueAt: { [Op.lt]: dueBefore } },
    sort === 'dueAt' && { dueAt: { [Op.ne]: null } },
  ];
  return { where: { [Op.and]: conditions.filter(Boolean) }, sort: SORT_BY_NAME[sort] };
}

export async function addParentNames(context, activities) {
  const activitiesByParentType = groupBy(
    activities.filter((activity) => activity.parentType in NAME_GETTER_BY_PARENT_TYPE),
    (activity) => activity.parentType,
  );

  const namesByParentId = new Map();
  for (const [type, children] of Object.entries(activitiesByParentType)) {
    const records = await findRecords(context, findEntityByParentType(type).model, {
      id: children.map((activity) => activity.parentId),
    });
    for (const record of records) {
      namesByParentId.set(record.id, NAME_GETTER_BY_PARENT_TYPE[type](record));
    }
  }

  return activities.map((activity) => ({
    ...activity,
    parentName: namesByParentId.get(activity.parentId) ?? null,
  }));
}
