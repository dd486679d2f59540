import { NotFoundError } from '../../../errors.js';
import { queryRows } from '../../core/records/transactions.js';
import {
  findSystemContext,
  findSystemContextBySlug,
} from '../../core/workspaces/workspaceLookup.js';

export async function recordSlugUse(context, slug) {
  await queryRows(
    context,
    'INSERT INTO used_form_slugs VALUES ($slug, $workspaceId) ON CONFLICT DO NOTHING',
    { slug },
  );
}

/**
 * Returns the context of the workspace that a form address names, or null. `workspaceSlug` is
 * optional only while one workspace has ever used `slug`.
 */
export async function findFormContext(slug, workspaceSlug) {
  if (workspaceSlug) {
    return findSystemContextBySlug(workspaceSlug, 'capture');
  }

  const uses = await queryRows(
    {},
    'SELECT used_by_workspace_id AS "workspaceId" FROM used_form_slugs WHERE slug = $slug LIMIT 2',
    { slug },
  );
  if (uses.length > 1) {
    throw new NotFoundError(
      `Form "${slug}" needs the workspace query parameter`,
      'WORKSPACE_REQUIRED',
    );
  }
  return uses.length === 1 ? findSystemContext(uses[0].workspaceId, 'capture') : null;
}
