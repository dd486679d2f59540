/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** @param {Schemas['InvitationCreate']} invitation */
export function inviteMember(api, invitation) {
  return api.post('/invitations', invitation);
}

export function resendInvitation(api, invitationId) {
  return api.post(`/invitations/${invitationId}/resend`);
}

export function revokeInvitation(api, invitationId) {
  return api.delete(`/invitations/${invitationId}`);
}

/** @param {Schemas['MemberUpdate']} changes */
export function updateMember(api, memberId, changes) {
  return api.patch(`/members/${memberId}`, changes);
}

/** @returns {Promise<Schemas['OpenRecordCounts']>} */
export function countOpenRecords(api, memberId) {
  return api.get(`/members/${memberId}/open-records`);
}

/** @returns {Promise<Schemas['ReassignmentStatus']>} */
export function getReassignmentStatus(api, memberId) {
  return api.get(`/members/${memberId}/reassignment`);
}

/**
 * A null `targetMemberId` unassigns the records. The server moves them in the background.
 * @returns {Promise<Schemas['OpenRecordCounts']>} The records to move.
 */
export function reassignOpenRecords(api, memberId, targetMemberId) {
  return api.post(`/members/${memberId}/reassign`, { targetMemberId });
}
