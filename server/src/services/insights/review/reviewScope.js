import { subDays } from 'date-fns/subDays';
import { ValidationError } from '../../../errors.js';
import { buildVisibilitySql, getVisibleOwnerId } from '../../core/access/visibility.js';

const DEFAULT_PERIOD_DAYS = 7;

/** Returns the parameters that the SQL of this directory binds. */
export function resolveReviewScope(context, filters) {
  const since = filters.since ? new Date(filters.since) : subDays(new Date(), DEFAULT_PERIOD_DAYS);
  const until = filters.until ? new Date(filters.until) : null;
  if (!((until ?? since) >= since)) {
    throw new ValidationError(
      'INVALID_PERIOD',
      'until',
      `since and until must be instants in order, received ${filters.since} and ${filters.until}`,
    );
  }

  return {
    since,
    until,
    ownerId: filters.ownerId?.toLowerCase() ?? null,
    pipelineId: filters.pipelineId ?? null,
    visibleOwnerId: getVisibleOwnerId(context, 'dashboard.readAll'),
  };
}

export function buildOwnerSql(column) {
  return `(($ownerId::text IS NULL OR coalesce(${column}::text, 'none') = $ownerId)
    AND ${buildVisibilitySql(column)})`;
}

function buildSideSql(ownerColumn, pipelineColumn) {
  return `(${buildOwnerSql(ownerColumn)}
    AND ($pipelineId::uuid IS NULL OR ${pipelineColumn} = $pipelineId))`;
}

/** Selects the open rows of `opportunities` or `opportunity_totals` in the scope. */
export const OPEN_IN_SCOPE_SQL = `workspace_id = $workspaceId AND status = 'open'
  AND ${buildOwnerSql('owner_id')}
  AND ($pipelineId::uuid IS NULL OR stage_id IN (
    SELECT id FROM stages WHERE workspace_id = $workspaceId AND pipeline_id = $pipelineId
  ))`;

/** The movements after `$since` that changed the scope's open amount. A move within it does not. */
export const MOVEMENTS_IN_SCOPE_SQL = `pipeline_movements
  WHERE workspace_id = $workspaceId AND at >= $since AND ${buildSideSql('owner_id', 'pipeline_id')}
    AND (counterpart_pipeline_id IS NULL
      OR ${buildSideSql('counterpart_owner_id', 'counterpart_pipeline_id')} IS NOT TRUE)`;

export const IS_IN_PERIOD_SQL = `at < coalesce($until::timestamptz, 'infinity')`;

export const CUSTOMER_NAME_SQL = `coalesce(
  (SELECT name FROM companies WHERE workspace_id = $workspaceId AND id = opportunities.company_id),
  (SELECT name FROM contacts WHERE workspace_id = $workspaceId AND id = opportunities.contact_id)
)`;
