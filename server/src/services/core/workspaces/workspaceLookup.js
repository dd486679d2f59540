import { Workspace } from '../../../models/Workspace.js';

async function findContext(condition) {
  const workspace = await Workspace.findOne({
    where: { ...condition, deletedAt: null },
    raw: true,
  });
  return workspace && { workspaceId: workspace.id, workspace, member: null };
}

/** Returns the context for work that no member performs, or null for a deleted workspace. */
export function findSystemContext(workspaceId) {
  return findContext({ id: workspaceId });
}

export function findSystemContextBySlug(workspaceSlug) {
  return findContext({ slug: workspaceSlug });
}
