import { buildCreateItem, readData } from '../../../helpers/apiClient.js';
import { CONTACT_EDITORS, LEAD_READERS, MANAGERS, ROLES } from '../roles.js';
import { allowRoles } from './builders.js';

function createBulkJob({ clientsByRole }, role) {
  const { http } = clientsByRole[role];
  return readData(http.post('/bulk-jobs').send({ entity: 'contacts', filters: { q: 'Nobody' } }));
}

export const CORE_EXPECTATIONS = {
  'GET /bulk-jobs': allowRoles(ROLES),
  'POST /bulk-jobs': allowRoles(LEAD_READERS, { entity: 'leads', filters: {} }),
  'POST /bulk-jobs/{id}/start': {
    ...allowRoles(MANAGERS, { name: 'Delete', action: { type: 'delete' }, expectedCount: 1 }),
    createTarget: createBulkJob,
  },
  'POST /bulk-jobs/{id}/stop': { roles: ROLES, createTarget: createBulkJob },
  'GET /sync/state': allowRoles(ROLES),
  'POST /outbox': {
    roles: ROLES,
    buildBody: ({ workspaces }) => ({
      workspaceId: workspaces.id,
      sentAt: new Date(),
      items: [buildCreateItem('contacts', { name: 'Tom Berg' })],
    }),
    otherWorkspaceStatus: 409,
  },
  'POST /attachments': { roles: CONTACT_EDITORS, uploadFields: {} },
  'GET /attachments/{id}': allowRoles(ROLES),
  'GET /me/calendar-feed': allowRoles(ROLES),
  'POST /me/calendar-feed': allowRoles(ROLES),
  'DELETE /me/calendar-feed': allowRoles(ROLES),
};
