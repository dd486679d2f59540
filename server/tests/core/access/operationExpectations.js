import { createTargetRecord } from './accessFixtures.js';
import { ADMIN, LEAD_READERS, MARKETING_READERS, ROLES, SALES, SUPPORT_READERS } from './roles.js';
import { expandReads } from './expectations/builders.js';
import { ACCOUNTS_EXPECTATIONS } from './expectations/accounts.js';
import { AUTOMATION_EXPECTATIONS } from './expectations/automation.js';
import { CORE_EXPECTATIONS } from './expectations/core.js';
import { DATA_TRANSFER_EXPECTATIONS } from './expectations/dataTransfer.js';
import { GOVERNANCE_EXPECTATIONS } from './expectations/governance.js';
import { INSIGHTS_EXPECTATIONS } from './expectations/insights.js';
import { MAIL_EXPECTATIONS } from './expectations/mail.js';
import { MARKETING_EXPECTATIONS } from './expectations/marketing.js';
import { SALES_EXPECTATIONS } from './expectations/sales.js';
import { SUPPORT_EXPECTATIONS } from './expectations/support.js';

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
  /^(POST|PATCH|DELETE) \/(sending-domains|forwarding-)/,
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

function allowOwnRecord(entityName) {
  return {
    roles: READ_ROLES_BY_ENTITY[entityName],
    refusalCode: 'NOT_FOUND',
    createTarget: (workspace, role) => createTargetRecord(workspace, entityName, role),
  };
}

/** @type {Record<string, import('./expectations/builders.js').Expectation>} */
export const EXPECTATION_BY_OPERATION = {
  ...expandReads(READ_ROLES_BY_ENTITY, (name) => `/${name}`),
  ...expandReads(READ_ROLES_BY_ENTITY, (name) => `/${name}/{id}`, 'NOT_FOUND'),
  'GET /notifications/{id}': allowOwnRecord('notifications'),
  'GET /saved-views/{id}': allowOwnRecord('saved-views'),
  ...ACCOUNTS_EXPECTATIONS,
  ...AUTOMATION_EXPECTATIONS,
  ...CORE_EXPECTATIONS,
  ...DATA_TRANSFER_EXPECTATIONS,
  ...GOVERNANCE_EXPECTATIONS,
  ...INSIGHTS_EXPECTATIONS,
  ...MAIL_EXPECTATIONS,
  ...MARKETING_EXPECTATIONS,
  ...SALES_EXPECTATIONS,
  ...SUPPORT_EXPECTATIONS,
};
