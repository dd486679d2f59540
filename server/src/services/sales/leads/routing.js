import { compact, minBy, uniq } from 'es-toolkit';
import { listRolesWithPermission } from '../../core/access/permissions.js';
import { getFieldValue } from '../../core/records/fieldEdits.js';
import { toComparableText } from '../../core/records/normalization.js';
import { writeDerivedValues } from '../../core/records/recordStore.js';
import { queryPreparedRows } from '../../core/records/rowStatements.js';

const ROUTING_LOCK_NAME = 'routing';

function matchesRoutingRule(lead, { conditionField, conditionValue }) {
  const ruleText = toComparableText(conditionValue);

  switch (conditionField) {
    case 'any':
      return true;
    case 'minScore':
      return lead.score >= Number(ruleText);
    case 'tag':
      return lead.tags.some((tag) => toComparableText(tag) === ruleText);
    case 'emailDomain':
      return toComparableText(lead.email).endsWith(`@${ruleText.replace(/^@/, '')}`);
    default:
      return toComparableText(getFieldValue(lead, conditionField)) === ruleText;
  }
}

function loadRoutingRules(context) {
  return queryPreparedRows(
    context,
    `SELECT id, mode, condition_field AS "conditionField", condition_value AS "conditionValue",
       target_member_ids AS "targetMemberIds"
     FROM routing_rules WHERE workspace_id = $workspaceId
     ORDER BY "order", created_at, id`,
  );
}

/**
 * The member with the lowest `assignmentRank` has waited longest for a lead. Without the lock,
 * concurrent leads would read the same `lastAssignedAt` and pick one member.
 */
async function lockAssignableMembers(context, rules) {
  const members = await queryPreparedRows(
    context,
    `SELECT id, display_name AS "displayName",
       rank() OVER (ORDER BY last_assigned_at NULLS FIRST)::integer AS "assignmentRank"
     FROM lock_and_read_active_members($workspaceId, $lockName)
     WHERE role = ANY($roles::text[]) AND id IN (SELECT unnest($targetIds::uuid[]))`,
    {
      lockName: ROUTING_LOCK_NAME,
      roles: listRolesWithPermission('leads.edit'),
      targetIds: uniq(rules.flatMap((rule) => rule.targetMemberIds)),
    },
  );
  return new Map(members.map((member) => [member.id, member]));
}

/** A fixed rule takes its first active target. A rule without an active target is skipped. */
function findAssignment(matchingRules, membersById) {
  for (const rule of matchingRules) {
    const targets = rule.targetMemberIds.flatMap((id) => membersById.get(id) ?? []);
    const owner =
      rule.mode === 'fixed' ? targets[0] : minBy(targets, (target) => target.assignmentRank);
    if (owner) {
      return { owner, rule };
    }
  }
  return null;
}

/** Advances `lastAssignedAt`, one microsecond apart, in the order of the owners' ranks. */
async function saveAssignmentTimes(context, assignments) {
  const ownerIds = [...new Set(assignments.map((assignment) => assignment.owner))]
    .sort((first, second) => first.assignmentRank - second.assignmentRank)
    .map((owner) => owner.id);
  await writeDerivedValues(
    context,
    `UPDATE members SET last_assigned_at =
       statement_timestamp() + array_position($ownerIds::uuid[], id) * interval '1 microsecond'
     WHERE workspace_id = $workspaceId AND id = ANY($ownerIds::uuid[])`,
    { ownerIds },
  );
}

/**
 * Routes the leads in order, advances the round robin, and returns `{ owner, rule }` or null for
 * each. Other routing waits until the transaction ends.
 */
export async function routeLeads(context, leads) {
  const rules = await loadRoutingRules(context);
  const matchingRuleLists = leads.map((lead) =>
    rules.filter((rule) => matchesRoutingRule(lead, rule)),
  );
  const matchedRules = uniq(matchingRuleLists.flat());
  if (matchedRules.length === 0) {
    return leads.map(() => null);
  }

  const membersById = await lockAssignableMembers(context, matchedRules);

  const assignments = [];
  for (const matchingRules of matchingRuleLists) {
    const assignment = findAssignment(matchingRules, membersById);
    assignments.push(assignment);
    if (assignment) {
      assignment.owner.assignmentRank = membersById.size + assignments.length;
    }
  }

  await saveAssignmentTimes(context, compact(assignments));
  return assignments;
}
