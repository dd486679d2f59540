import { RoutingRule } from '../../models/RoutingRule.js';
import { listRolesWithPermission } from '../access/permissions.js';
import { getFieldValue } from '../records/fieldEdits.js';
import { toComparableText } from '../records/normalization.js';
import { findRecords } from '../records/recordStore.js';
import { acquireWorkspaceLock, queryRows } from '../records/transactions.js';

export const ROUTING_LOCK_NAME = 'routing';

export function matchesRoutingRule(lead, { conditionField, conditionValue }) {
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

export function loadRoutingRules(context) {
  return findRecords(context, RoutingRule, {}, { order: ['order', 'createdAt', 'id'] });
}

/**
 * Picks the rule's next target and advances its `lastAssignedAt`. A fixed rule takes its first
 * active target. Returns undefined when no target is active.
 */
async function claimTargetMember(context, rule) {
  const [member] = await queryRows(
    context,
    `UPDATE members SET last_assigned_at = clock_timestamp()
     WHERE workspace_id = $workspaceId AND id = (
       SELECT id FROM members
       WHERE workspace_id = $workspaceId AND id = ANY($targetIds::uuid[])
         AND active AND role = ANY($roles::text[])
       ORDER BY CASE WHEN $mode = 'round_robin' THEN last_assigned_at END NULLS FIRST,
         array_position($targetIds::uuid[], id)
       LIMIT 1
     )
     RETURNING id, display_name AS "displayName"`,
    {
      targetIds: rule.targetMemberIds,
      roles: listRolesWithPermission('leads.edit'),
      mode: rule.mode,
    },
  );
  return member;
}

/** Returns `{ owner, rule }` for the first matching rule that has an active target, or null. */
export async function routeLead(context, lead) {
  const rules = await loadRoutingRules(context);
  const matchingRules = rules.filter((rule) => matchesRoutingRule(lead, rule));
  if (matchingRules.length === 0) {
    return null;
  }

  // Without the lock, concurrent leads would read the same `lastAssignedAt` and pick one member.
  await acquireWorkspaceLock(context, ROUTING_LOCK_NAME);

  for (const rule of matchingRules) {
    const owner = await claimTargetMember(context, rule);
    if (owner) {
      return { owner, rule };
    }
  }
  return null;
}
