import { Session } from '../../../../src/models/Session.js';
import { addMemberClient, generateEmail } from '../../../helpers/accountFixtures.js';
import { createApiKey, createInvitation } from '../accessFixtures.js';
import { ADMIN, ROLES } from '../roles.js';
import { allowRoles } from './builders.js';

const WRONG_PASSWORD = 'wrong password';

export const ACCOUNTS_EXPECTATIONS = {
  'GET /me': allowRoles(ROLES),
  'PATCH /me': allowRoles(ROLES, { displayName: 'Renamed' }),
  'GET /me/sessions': allowRoles(ROLES),
  'DELETE /me/sessions/{id}': {
    roles: ROLES,
    createTarget: ({ clientsByRole }, role) =>
      Session.create({ userId: clientsByRole[role].user.id }),
  },
  'POST /me/email-change': allowRoles(
    ROLES,
    { email: generateEmail(), password: WRONG_PASSWORD },
    'INCORRECT_PASSWORD',
  ),
  'POST /me/email-change/resend': allowRoles(ROLES),
  'POST /me/email-change/confirm': allowRoles(ROLES, { code: '000000' }, 'INVALID_CODE'),
  'POST /me/two-step/setup': allowRoles(ROLES, { password: WRONG_PASSWORD }, 'INCORRECT_PASSWORD'),
  'POST /me/two-step/enable': allowRoles(ROLES, { code: '000000' }),
  'POST /me/two-step/disable': allowRoles(
    ROLES,
    { password: WRONG_PASSWORD },
    'INCORRECT_PASSWORD',
  ),
  'POST /me/two-step/recovery-codes': allowRoles(
    ROLES,
    { password: WRONG_PASSWORD },
    'INCORRECT_PASSWORD',
  ),
  'POST /me/delete': allowRoles(ROLES, { password: WRONG_PASSWORD }, 'INCORRECT_PASSWORD'),
  'POST /auth/verify-email': allowRoles(ROLES, { code: '000000' }),
  'POST /auth/resend-verification': allowRoles(ROLES),
  'POST /auth/change-password': allowRoles(
    ROLES,
    { currentPassword: WRONG_PASSWORD, newPassword: WRONG_PASSWORD },
    'INCORRECT_PASSWORD',
  ),
  'POST /auth/logout-others': allowRoles(ROLES),
  'POST /auth/logout-all': { roles: ROLES, revokesAccess: true },
  'POST /workspaces': allowRoles(ROLES, { name: 'Harbor', currency: 'USD' }),
  'PATCH /workspaces/{id}': allowRoles(ADMIN, { name: 'Renamed' }),
  'POST /workspaces/{id}/leave': { roles: ROLES, revokesAccess: true },
  'POST /workspaces/{id}/delete': allowRoles(ADMIN, { name: 'Other' }, 'WORKSPACE_NAME_MISMATCH'),
  'POST /invitations': allowRoles(ADMIN, { email: generateEmail(), role: 'admin' }),
  'POST /invitations/{id}/resend': allowRoles(ADMIN),
  'POST /invitations/{id}/accept': { roles: ROLES, errorCode: 'INVITATION_UNAVAILABLE' },
  'POST /invitations/{id}/decline': { roles: ROLES, errorCode: 'INVITATION_UNAVAILABLE' },
  'DELETE /invitations/{id}': {
    roles: ADMIN,
    createTarget: ({ clientsByRole }) => createInvitation(clientsByRole.admin),
  },
  'POST /api-keys': allowRoles(ADMIN, { name: 'Website', role: 'admin' }),
  'DELETE /api-keys/{id}': {
    roles: ADMIN,
    createTarget: ({ clientsByRole }) => createApiKey(clientsByRole.admin),
  },
  'GET /plan': allowRoles(ADMIN),
  'POST /plan/receipts': allowRoles(ADMIN, { store: 'app_store', signedData: 'receipt' }),
  'PATCH /members/{id}': allowRoles(ADMIN, { role: 'admin' }),
  'GET /members/{id}/open-records': allowRoles(ADMIN),
  'GET /two-step-statuses': { roles: ADMIN, isMemberOnly: true },
  'POST /members/{id}/reset-two-step': {
    roles: ADMIN,
    createTarget: async ({ clientsByRole }) =>
      (await addMemberClient(clientsByRole.admin, 'rep')).member,
  },
  'GET /members/{id}/reassignment': allowRoles(ADMIN),
  'POST /members/{id}/reassign': allowRoles(ADMIN, { targetMemberId: null }),
};
