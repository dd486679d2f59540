import { UnauthorizedError } from '../../../errors.js';
import { Workspace } from '../../../models/Workspace.js';
import { createApiKeyActor } from '../../core/access/actors.js';
import { listRolesWithPermission } from '../../core/access/permissions.js';
import { writeDerivedValues } from '../../core/records/recordStore.js';
import { buildSelectList, queryPreparedRows } from '../../core/records/rowStatements.js';
import { runInTransaction } from '../../core/records/transactions.js';
import { hashToken } from '../../core/secrets/tokenHashes.js';

// Writing last_used_at once a minute keeps a write off the other requests.
const IS_LAST_USE_OUTDATED_SQL = "coalesce(last_used_at < now() - interval '1 minute', true)";

const API_KEY_SQL = `
  SELECT workspace_id, ${IS_LAST_USE_OUTDATED_SQL} AS "isLastUseOutdated",
    json_build_object('id', id, 'name', name, 'role', role, 'owner', (
      SELECT json_build_object('id', id, 'displayName', display_name) FROM members
      WHERE workspace_id = api_keys.workspace_id AND id = api_keys.owner_id
        AND active AND role = ANY($ownerRoles)
    )) AS "apiKey"
  FROM api_keys WHERE token_hash = $tokenHash AND revoked_at IS NULL`;

function recordLastUse(requestContext, apiKeyId) {
  return runInTransaction(requestContext, (context) =>
    writeDerivedValues(
      context,
      `UPDATE api_keys SET last_used_at = now()
       WHERE workspace_id = $workspaceId AND id = $apiKeyId AND ${IS_LAST_USE_OUTDATED_SQL}`,
      { apiKeyId },
    ),
  );
}

/** @returns {Promise<import('../../core/records/transactions.js').Context>} */
export async function authenticateApiKey(token) {
  const [row] = await queryPreparedRows(
    {},
    `SELECT ${buildSelectList(Workspace)}, "apiKey", "isLastUseOutdated"
     FROM workspaces JOIN (${API_KEY_SQL}) AS matched_key ON workspace_id = id
     WHERE deleted_at IS NULL`,
    { tokenHash: hashToken(token), ownerRoles: listRolesWithPermission('leads.edit') },
  );
  if (!row) {
    throw new UnauthorizedError('UNAUTHENTICATED', 'The API key is unknown or revoked');
  }

  const { apiKey, isLastUseOutdated, ...workspace } = row;
  const context = { workspaceId: workspace.id, workspace, actor: createApiKeyActor(apiKey) };
  if (isLastUseOutdated) {
    await recordLastUse(context, apiKey.id);
  }
  return context;
}
