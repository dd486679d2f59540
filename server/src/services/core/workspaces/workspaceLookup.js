import { Workspace } from '../../../models/Workspace.js';
import { createSystemActor } from '../access/actors.js';

async function findContext(condition, actor) {
  const workspace = await Workspace.findOne({
    where: { ...condition, deletedAt: null },
    raw: true,
  });
  return workspace && { workspaceId: workspace.id, workspace, actor };
}

/**
 * Returns the context for work that the system performs, or null for a deleted workspace.
 * @param {string} cause One of SYSTEM_CAUSES.
 * @param {string} [causeId] The id of the workflow, import, integration or campaign.
 */
export function findSystemContext(workspaceId, cause, causeId) {
  return findContext({ id: workspaceId }, createSystemActor(cause, causeId));
}

export function findSystemContextBySlug(workspaceSlug, cause) {
  return findContext({ slug: workspaceSlug }, createSystemActor(cause));
}
