import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { Session } from '../../../src/models/Session.js';
import { addMemberClient, generateEmail } from '../../helpers/accountFixtures.js';
import { buildCreateItem, readData } from '../../helpers/apiClient.js';
import { sendTestEvent } from '../../helpers/webhookFixtures.js';
import {
  createApiKey,
  createInvitation,
  createMeeting,
  createTargetRecord,
} from './accessFixtures.js';
import { WEBHOOK_VALUES } from './outboxExpectations.js';
import {
  ADMIN,
  CONTACT_EDITORS,
  LEAD_READERS,
  MANAGERS,
  MARKETING,
  MARKETING_READERS,
  ROLES,
  SALES,
  SUPPORT,
  SUPPORT_READERS,
} from './roles.js';

/**
 * @typedef {object} Expectation
 * @property {string[]} roles The roles that may call the operation.
 * @property {string} [refusalCode] What the other roles get, if not FORBIDDEN.
 * @property {(records: object) => object} [buildQuery]
 * @property {(records: object) => object} [buildBody]
 * @property {object} [uploadFields] Makes the request multipart, with these fields and a file.
 * @property {Function} [createTarget] Creates the record for `{id}`, in place of the shared one.
 * @property {string} [errorCode] A refusal of the input, which comes after authorization.
 * @property {boolean} [isMemberOnly] It refuses every API key, as MEMBER_ONLY_PATTERNS do.
 * @property {boolean} [revokesAccess] The call ends the caller's session or membership.
 * @property {number} [otherWorkspaceStatus] The status for another workspace's ids, if not 404.
 */

export const PUBLIC_OPERATIONS = [
  'GET /docs',
  'GET /health',
  'GET /oauth/{provider}/callback',
  'GET /openapi.json',
  'GET /p/{workspaceSlug}/{slug}',
  'GET /p/{workspaceSlug}/{slug}/thanks',
  'GET /public/clicks/{token}',
  'GET /public/images/{fileName}',
  'GET /public/delete-account',
  'GET /public/confirmations/{token}',
  'GET /public/logos/{workspaceSlug}',
  'GET /public/opens/{token}',
  'GET /public/calendars/{token}/meetings.ics',
  'GET /public/open',
  'GET /public/quotes/{token}',
  'GET /public/quotes/{token}/pdf',
  'GET /public/surveys/{token}',
  'GET /public/unsubscribe/{token}',
  'GET /webhooks/{provider}',
  'POST /auth/forgot-password',
  'POST /auth/login',
  'POST /auth/logout',
  'POST /auth/refresh',
  'POST /auth/register',
  'POST /auth/reset-password',
  'POST /public/delete-account',
  'POST /public/app-store/notifications',
  'POST /public/confirmations/{token}',
  'POST /public/forms/{slug}',
  'POST /public/quotes/{token}',
  'POST /public/surveys/{token}',
  'POST /public/unsubscribe/{token}',
  'POST /webhooks/{provider}',
];

/** The operations that refuse every API key. Any other treats a key as a member of its role. */
export const MEMBER_ONLY_PATTERNS = [
  // Administration of access and of the workspace.
  / \/(workspaces|invitations|api-keys|webhook-endpoints|webhook-deliveries|plan)(\/|$)/,
  /^PATCH \/members\/| \/members\/{id}\//,
  /^(POST|PATCH) \/(integration|social-authorizations|social-connections)/,
  /^GET \/(integration-providers|integrations\/{id}\/)/,
  // What belongs to one person.
  / \/(auth|me|availability|mail-settings|bulk-jobs|imports)(\/|$)/,
  /^GET \/(notifications|saved-views)\/{id}$/,
  /^POST \/(campaign-previews|campaign-tests|campaigns\/{id}\/send)$/,
];

export const READ_ROLES_BY_ENTITY = {
  activities: ROLES,
  'api-keys': ADMIN,
  'blocked-senders': SUPPORT_READERS,
  'campaign-pauses': MARKETING_READERS,
  campaigns: MARKETING_READERS,
  'capture-sources': ADMIN,
  companies: ROLES,
  'company-summaries': ROLES,
  contacts: ROLES,
  'custom-fields': ROLES,
  'forwarding-routes': ADMIN,
  'held-mails': SUPPORT_READERS,
  integrations: ADMIN,
  invitations: ADMIN,
  'landing-pages': MARKETING_READERS,
  leads: LEAD_READERS,
  members: ROLES,
  notifications: ROLES,
  opportunities: SALES,
  pipelines: ROLES,
  products: SALES,
  quotes: SALES,
  'routing-rules': ADMIN,
  'saved-views': ROLES,
  'scoring-rules': ADMIN,
  'sending-domains': ADMIN,
  'sequence-enrollments': LEAD_READERS,
  sequences: LEAD_READERS,
  'social-connections': MARKETING_READERS,
  'social-posts': MARKETING_READERS,
  'stage-changes': SALES,
  stages: ROLES,
  suppressions: MARKETING_READERS,
  surveys: SUPPORT_READERS,
  targets: SALES,
  templates: ROLES,
  'ticket-messages': SUPPORT_READERS,
  tickets: SUPPORT_READERS,
  'webhook-endpoints': ADMIN,
  'workflow-runs': ADMIN,
  workflows: ADMIN,
};

const ROLES_BY_REPORT = {
  'campaign-performance': MARKETING_READERS,
  'lead-sources': LEAD_READERS,
  'rep-performance': MANAGERS,
  'ticket-resolution': SUPPORT_READERS,
  'win-rate': SALES,
  'stage-conversion': SALES,
};

function expandReads(rolesByName, buildPath, refusalCode) {
  return Object.fromEntries(
    Object.entries(rolesByName).map(([name, roles]) => [
      `GET ${buildPath(name)}`,
      { roles, refusalCode },
    ]),
  );
}

function allowRoles(roles, body, errorCode) {
  return { roles, buildBody: () => body, errorCode };
}

function allowOwnRecord(entityName) {
  return {
    roles: READ_ROLES_BY_ENTITY[entityName],
    refusalCode: 'NOT_FOUND',
    createTarget: (workspace, role) => createTargetRecord(workspace, entityName, role),
  };
}

function createBulkJob({ clientsByRole }, role) {
  const { http } = clientsByRole[role];
  return readData(http.post('/bulk-jobs').send({ entity: 'contacts', filters: { q: 'Nobody' } }));
}

async function createTrashedLead(workspace) {
  const lead = await createTargetRecord(workspace, 'leads', 'admin');
  await workspace.clientsByRole.admin.submitDelete('leads', lead);
  return lead;
}

const MESSAGE = { subject: 'News', body: 'Hello' };
const WRONG_PASSWORD = 'wrong password';

/** @type {Record<string, Expectation>} */
export const EXPECTATION_BY_OPERATION = {
  ...expandReads(READ_ROLES_BY_ENTITY, (name) => `/${name}`),
  ...expandReads(READ_ROLES_BY_ENTITY, (name) => `/${name}/{id}`, 'NOT_FOUND'),
  ...expandReads(ROLES_BY_REPORT, (name) => `/reports/${name}`),
  ...expandReads(ROLES_BY_REPORT, (name) => `/reports/${name}/pdf`),
  ...expandReads(ROLES_BY_REPORT, (name) => `/reports/${name}/trend`),
  'GET /notifications/{id}': allowOwnRecord('notifications'),
  'GET /saved-views/{id}': allowOwnRecord('saved-views'),
  'GET /bulk-jobs': allowRoles(ROLES),
  'POST /bulk-jobs': allowRoles(LEAD_READERS, { entity: 'leads', filters: {} }),
  'POST /bulk-jobs/{id}/start': {
    ...allowRoles(MANAGERS, { name: 'Delete', action: { type: 'delete' }, expectedCount: 1 }),
    createTarget: createBulkJob,
  },
  'POST /bulk-jobs/{id}/stop': { roles: ROLES, createTarget: createBulkJob },
  'GET /trash': allowRoles(ROLES),
  'POST /trash/restore': allowRoles(CONTACT_EDITORS, {
    filters: { q: 'Nobody' },
    expectedCount: 1,
  }),
  'POST /trash/{id}/restore': {
    roles: MANAGERS,
    refusalCode: expect.toBeOneOf(['FORBIDDEN', 'NOT_FOUND']),
    createTarget: createTrashedLead,
  },
  'GET /audit-events': allowRoles(ADMIN),
  'POST /privacy/lookups': allowRoles(ADMIN, { email: generateEmail() }),
  'POST /privacy/exports': allowRoles(ADMIN, { email: generateEmail() }),
  'POST /privacy/erasures': allowRoles(ADMIN, { email: generateEmail() }),
  'GET /privacy/erasures': allowRoles(ADMIN),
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
  'POST /webhook-endpoints': allowRoles(ADMIN, WEBHOOK_VALUES),
  'GET /webhook-endpoints/{id}/deliveries': allowRoles(ADMIN),
  'POST /webhook-endpoints/{id}/test': allowRoles(ADMIN),
  'POST /webhook-deliveries/{id}/resend': {
    roles: ADMIN,
    createTarget: ({ clientsByRole, records }) =>
      sendTestEvent(clientsByRole.admin, records['webhook-endpoints']),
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

  'GET /dashboard/sales': allowRoles(ROLES),
  'GET /dashboard/support': allowRoles(ROLES),
  'GET /dashboard/marketing': allowRoles(ROLES),
  'GET /duplicates': { roles: MANAGERS, buildQuery: () => ({ entity: 'leads' }) },
  'GET /search': { roles: ROLES, buildQuery: () => ({ q: 'Raman' }) },
  'GET /pipeline': allowRoles(SALES),
  'GET /forecast': allowRoles(SALES),
  'GET /opportunities/{id}/history': { roles: SALES, refusalCode: 'NOT_FOUND' },
  'GET /pipeline-review': allowRoles(SALES),
  'GET /pipeline-review/opportunities': { roles: SALES, buildQuery: () => ({ part: 'added' }) },
  'GET /pipeline-review/pdf': allowRoles(SALES),
  'GET /quotes/{id}/pdf': { roles: SALES, refusalCode: 'NOT_FOUND' },
  'GET /quotes/{id}/preview': { roles: SALES, refusalCode: 'NOT_FOUND' },
  'POST /quotes/{id}/send': { roles: SALES, refusalCode: 'NOT_FOUND' },
  'GET /contacts/{id}/summary': allowRoles(CONTACT_EDITORS),

  'GET /tickets/counts': allowRoles(SUPPORT_READERS),
  'POST /tickets/{id}/read': allowRoles(SUPPORT),
  'PUT /availability': allowRoles(SUPPORT, { isAway: false }),
  'POST /tickets/{id}/survey': {
    roles: SUPPORT,
    refusalCode: expect.toBeOneOf(['FORBIDDEN', 'NOT_FOUND']),
  },
  'POST /attachments': { roles: CONTACT_EDITORS, uploadFields: {} },
  'GET /attachments/{id}': allowRoles(ROLES),
  'POST /activities/{id}/invitation': { roles: CONTACT_EDITORS, createTarget: createMeeting },
  'GET /me/calendar-feed': allowRoles(ROLES),
  'POST /me/calendar-feed': allowRoles(ROLES),
  'DELETE /me/calendar-feed': allowRoles(ROLES),
  'GET /mail-settings': allowRoles(CONTACT_EDITORS),
  'PATCH /mail-settings': allowRoles(CONTACT_EDITORS, { signature: 'Ada' }),
  'POST /mail-settings/logging-address': allowRoles(CONTACT_EDITORS),
  'POST /forwarding-tests': allowRoles(ADMIN, { address: generateEmail(), mailbox: 'support' }),
  'POST /held-mails/{id}/release': {
    roles: SUPPORT_READERS,
    createTarget: (workspace, role) => createTargetRecord(workspace, 'held-mails', role),
  },
  'POST /messages': {
    roles: CONTACT_EDITORS,
    buildBody: ({ contacts }) => ({
      ...MESSAGE,
      id: randomUUID(),
      parentType: 'contact',
      parentId: contacts.id,
    }),
  },
  'POST /messages/{id}/retry': allowRoles(CONTACT_EDITORS),
  'POST /templates/preview': {
    roles: SUPPORT_READERS,
    refusalCode: 'NOT_FOUND',
    buildBody: ({ tickets }) => ({ ...MESSAGE, parentType: 'ticket', parentId: tickets.id }),
  },

  'POST /campaign-audience': allowRoles(MARKETING_READERS, { segment: { statuses: [], tags: [] } }),
  'POST /campaign-previews': allowRoles(MARKETING_READERS, MESSAGE),
  'POST /campaign-tests': allowRoles(MARKETING, MESSAGE),
  'GET /campaigns/{id}/recipients': allowRoles(MARKETING_READERS),
  'POST /campaigns/{id}/send': { roles: MARKETING, errorCode: 'NO_RECIPIENTS' },
  'POST /campaigns/{id}/unschedule': allowRoles(MARKETING),
  'POST /campaigns/{id}/retry': allowRoles(MARKETING),
  'POST /campaign-pauses/{id}/resume': allowRoles(ADMIN),
  'POST /sending-domains': allowRoles(ADMIN, { domain: 'acme.example' }),
  'POST /sending-domains/{id}/verify': allowRoles(ADMIN),
  'POST /images': { roles: MARKETING, uploadFields: {}, errorCode: 'INVALID_IMAGE' },
  'POST /landing-pages/{id}/publish': allowRoles(MARKETING),
  'POST /landing-pages/{id}/unpublish': allowRoles(MARKETING),
  'POST /landing-page-previews': {
    roles: MARKETING_READERS,
    buildBody: (records) => ({ title: 'Hi', content: '', fields: records['landing-pages'].fields }),
  },

  'GET /imports': allowRoles(MARKETING_READERS),
  'POST /imports': { roles: MARKETING_READERS, uploadFields: { entity: 'leads' } },
  'GET /imports/{id}': allowRoles(MARKETING_READERS),
  'POST /imports/{id}/start': allowRoles(MARKETING_READERS),
  'POST /imports/{id}/undo': allowRoles(MARKETING_READERS),
  'GET /imports/{id}/values': {
    roles: MARKETING_READERS,
    buildQuery: () => ({ columnIndex: 0, field: 'status' }),
  },
  'GET /imports/{id}/rows': allowRoles(MARKETING_READERS),
  'GET /imports/{id}/rejected-rows': allowRoles(MARKETING_READERS),
  'GET /exports/activities': allowRoles(MANAGERS),
  'GET /exports/campaign-recipients': {
    roles: MANAGERS,
    buildQuery: (records) => ({ campaignId: records.campaigns.id }),
  },
  'GET /exports/campaigns': allowRoles(MANAGERS),
  'GET /exports/companies': allowRoles(MANAGERS),
  'GET /exports/contacts': allowRoles(MANAGERS),
  'GET /exports/landing-pages': allowRoles(MANAGERS),
  'GET /exports/leads': allowRoles(MANAGERS),
  'GET /exports/opportunities': allowRoles(MANAGERS),
  'GET /exports/social-posts': allowRoles(MANAGERS),
  'GET /exports/suppressions': allowRoles(MANAGERS),
  'GET /exports/surveys': allowRoles(MANAGERS),
  'GET /exports/tickets': allowRoles(MANAGERS),

  'GET /sequences/{id}/results': allowRoles(LEAD_READERS),
  'POST /workflow-runs/{id}/retry': allowRoles(ADMIN),
  'GET /integration-providers': allowRoles(ADMIN),
  'POST /integration-authorizations': allowRoles(ADMIN, { provider: 'hubspot' }),
  'POST /integrations': allowRoles(
    ADMIN,
    { provider: 'pipedrive', apiToken: 'unknown' },
    'INVALID_API_TOKEN',
  ),
  'PATCH /integrations/{id}': allowRoles(ADMIN, { writeBack: false }),
  'POST /integrations/{id}/sync': allowRoles(ADMIN),
  'POST /integrations/{id}/disconnect': allowRoles(ADMIN),
  'GET /integrations/{id}/skipped-records': allowRoles(ADMIN),
  'GET /integrations/{id}/write-back-preview': allowRoles(ADMIN),
  'GET /social-providers': allowRoles(MARKETING_READERS),
  'POST /social-authorizations': {
    roles: ADMIN,
    buildBody: (records) => ({ provider: 'meta', connectionId: records['social-connections'].id }),
  },
  'POST /social-connections/{id}/page': allowRoles(ADMIN, { pageId: '1' }, 'PAGE_NOT_AVAILABLE'),
  'POST /social-connections/{id}/disconnect': allowRoles(ADMIN),
  'POST /social-posts/{id}/publish': allowRoles(MARKETING, {}),
  'POST /social-posts/{id}/unschedule': allowRoles(MARKETING),
  'GET /social-posts/{id}/leads': allowRoles(MARKETING_READERS),
};
