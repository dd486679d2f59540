import { Member } from '../../../models/Member.js';
import { getActingMember } from '../../core/access/actors.js';
import { assertPermission } from '../../core/access/permissions.js';
import { serializeRecord } from '../../core/access/visibleRecords.js';
import { findEntity } from '../../core/records/entityRegistry.js';
import { getRecord, saveRecordChanges } from '../../core/records/recordStore.js';
import { queryRows, runInTransaction } from '../../core/records/transactions.js';
import { listAssignableMembers } from '../../core/workspaces/memberLookup.js';

const ROTATION_SQL = 'member_id <= $lastAssigneeId::uuid, member_id';

// A pending ticket waits for its customer, and is no load.
const OPEN_TICKET_COUNTS_SQL = `(
  SELECT assignee_id AS member_id, count(*) AS open_count FROM tickets
  WHERE workspace_id = $workspaceId AND status IN ('new', 'open') GROUP BY assignee_id
) AS open_counts`;

const ORDER_SQL_BY_MODE = {
  round_robin: ROTATION_SQL,
  fewest_open: `coalesce(open_count, 0), ${ROTATION_SQL}`,
};

/** Admins take part only in a workspace without agents. */
async function listCandidateIds(context) {
  const members = await listAssignableMembers(context, 'tickets.edit');
  const agents = members.filter((member) => member.role === 'agent');
  return (agents.length > 0 ? agents : members)
    .filter((member) => !member.isAway)
    .map((member) => member.id);
}

/** Returns the member id for an unassigned ticket, or null when the team picks it up by hand. */
export async function allocateAssigneeId(context) {
  const orderSql = ORDER_SQL_BY_MODE[context.workspace.ticketAssignment];
  const memberIds = orderSql ? await listCandidateIds(context) : [];
  if (memberIds.length === 0) {
    return null;
  }

  // The lock lasts until the commit, so the next statement sees every earlier assignment.
  const [{ lastAssigneeId }] = await queryRows(
    context,
    `SELECT last_assignee_id AS "lastAssigneeId" FROM ticket_counters
     WHERE workspace_id = $workspaceId FOR UPDATE`,
  );
  const [{ assigneeId }] = await queryRows(
    context,
    `UPDATE ticket_counters SET last_assignee_id = (
       SELECT member_id FROM unnest($memberIds::uuid[]) AS member_id
         LEFT JOIN ${OPEN_TICKET_COUNTS_SQL} USING (member_id)
       ORDER BY ${orderSql} LIMIT 1
     )
     WHERE workspace_id = $workspaceId RETURNING last_assignee_id AS "assigneeId"`,
    { memberIds, lastAssigneeId },
  );
  return assigneeId;
}

export function updateAvailability(requestContext, { isAway }) {
  assertPermission(requestContext, 'tickets.edit');

  return runInTransaction(requestContext, async (context) => {
    const member = await getRecord(context, Member, getActingMember(context).id, { lock: true });
    const savedMember = await saveRecordChanges(context, Member, member, { isAway });
    return serializeRecord(context, findEntity('members'), savedMember);
  });
}
