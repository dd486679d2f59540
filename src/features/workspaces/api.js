/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/**
 * @param {Schemas['WorkspaceCreate']} values
 * @returns {Promise<Schemas['Membership']>}
 */
export function createWorkspace(api, values) {
  return api.post('/workspaces', values);
}

/** @param {Schemas['WorkspaceUpdate']} changes */
export function updateWorkspace(api, workspaceId, changes) {
  return api.patch(`/workspaces/${workspaceId}`, changes);
}

export function leaveWorkspace(api, workspaceId) {
  return api.post(`/workspaces/${workspaceId}/leave`);
}

export function deleteWorkspace(api, workspaceId, name) {
  return api.post(`/workspaces/${workspaceId}/delete`, { name });
}

/** @returns {Promise<Schemas['Membership']>} */
export function acceptInvitation(api, invitationId) {
  return api.post(`/invitations/${invitationId}/accept`);
}

export function declineInvitation(api, invitationId) {
  return api.post(`/invitations/${invitationId}/decline`);
}
