import { AudienceBatch } from '../../../models/AudienceBatch.js';
import { BatchTask } from '../../../models/BatchTask.js';
import { BulkJob } from '../../../models/BulkJob.js';
import { Campaign } from '../../../models/Campaign.js';
import { Company } from '../../../models/Company.js';
import { CompanyAlias } from '../../../models/CompanyAlias.js';
import { CustomField } from '../../../models/CustomField.js';
import { Integration } from '../../../models/Integration.js';
import { LandingPage } from '../../../models/LandingPage.js';
import { Product } from '../../../models/Product.js';
import { RoutingRule } from '../../../models/RoutingRule.js';
import { SavedView } from '../../../models/SavedView.js';
import { ScoringRule } from '../../../models/ScoringRule.js';
import { Sequence } from '../../../models/Sequence.js';
import { SocialConnection } from '../../../models/SocialConnection.js';
import { SocialPost } from '../../../models/SocialPost.js';
import { Template } from '../../../models/Template.js';
import { Workflow } from '../../../models/Workflow.js';
import { COPY_TABLES } from './copyTables.js';
import { RECORD_TABLES } from './recordTables.js';

/**
 * A table that can hold customers' data. An export reads its matching rows, and an erasure changes
 * them. A test fails for a table that is neither here nor in TABLES_WITHOUT_CUSTOMER_DATA.
 * @typedef {object} PersonalTable
 * @property {object} model
 * @property {string} label Names a row in an export.
 * @property {string[]} [idFields] A row is the person's own when one holds an id of their records,
 * @property {string[]} [emailFields] or when one of these holds their address,
 * @property {string} [ownRowSql] or when this is true. It can use `$recordIds` and `$emails`.
 * @property {string[]} [textFields] Any other row can mention them in these. An erasure redacts
 *   them in every row that it keeps: in someone else's, only the strings with a mention.
 * @property {string} [searchSql] Replaces the text of `textFields` in the search for mentions.
 * @property {(row: object) => unknown} [getText] The same text, from a loaded row.
 * @property {number} [pageSize] For a table with large rows.
 * @property {EraseFunction} [eraseOwnRow] By default the row is deleted.
 * @property {EraseFunction} [eraseMention] By default the row is kept.
 *
 * @callback EraseFunction
 * @param {object} row
 * @param {{ person: object, redactor: object, erasedAt: Date }} erasure
 * @returns {object | null} Further values for the row, or null to delete it.
 */

/** @type {PersonalTable[]} Members can type a customer's name or address into these. */
const AUTHORED_TABLES = [
  { model: Company, label: 'Company', textFields: ['name', 'address', 'tags', 'customFields'] },
  { model: CompanyAlias, label: 'Company', textFields: ['name'] },
  {
    model: Campaign,
    label: 'Campaign',
    textFields: ['name', 'subject', 'body', 'segment', 'pendingStatusChange'],
  },
  { model: AudienceBatch, label: 'Campaign', textFields: ['emails'] },
  { model: Template, label: 'Template', textFields: ['name', 'subject', 'body'] },
  {
    model: LandingPage,
    label: 'Landing page',
    textFields: ['title', 'content', 'thankYouText', 'shareDescription'],
  },
  { model: SocialPost, label: 'Social post', textFields: ['body'] },
  { model: Product, label: 'Product', textFields: ['name'] },
  { model: Workflow, label: 'Workflow', textFields: ['name', 'conditions', 'actions'] },
  { model: Sequence, label: 'Sequence', textFields: ['name', 'steps'] },
  { model: RoutingRule, label: 'Routing rule', textFields: ['conditionValue'] },
  { model: ScoringRule, label: 'Scoring rule', textFields: ['value'] },
  { model: CustomField, label: 'Custom field', textFields: ['options', 'formerOptions'] },
  { model: SavedView, label: 'Saved view', textFields: ['name', 'filters'] },
  { model: BulkJob, label: 'Bulk change', textFields: ['name', 'filters', 'action'] },
  { model: BatchTask, label: 'Bulk change', textFields: ['payload'] },
  { model: Integration, label: 'Sales tool error', textFields: ['lastError'] },
  { model: SocialConnection, label: 'Social network error', textFields: ['lastError'] },
];

/** In the order of an erasure. */
export const PERSONAL_TABLES = [...RECORD_TABLES, ...AUTHORED_TABLES, ...COPY_TABLES];

export const TABLES_WITHOUT_CUSTOMER_DATA = [
  // Ids, counts, amounts and keyed hashes.
  'bulk_job_records',
  'campaign_mail_usage',
  'campaign_pauses',
  'company_summaries',
  'daily_movement_total_deltas',
  'daily_movement_totals',
  'erased_addresses',
  'lead_count_deltas',
  'lead_counts',
  'mail_usage',
  'opportunity_total_deltas',
  'opportunity_totals',
  'outbox_receipts',
  'pipeline_movements',
  'queue_rounds',
  'quote_counters',
  'rate_limits',
  'reassignments',
  'record_aliases',
  'record_changes',
  'rescore_requests',
  'schema_migrations',
  'social_lead_events',
  'social_post_leads',
  'socket_io_attachments',
  'stage_changes',
  'sync_clocks',
  'ticket_count_deltas',
  'ticket_counters',
  'ticket_counts',

  // The team's own accounts, which account deletion covers.
  'api_keys',
  'invitations',
  'known_clients',
  'member_mailboxes',
  'members',
  'oauth_states',
  'public_codes',
  'refresh_tokens',
  'sessions',
  'store_purchases',
  'two_step_setups',
  'users',
  'verification_codes',

  // The workspace's settings and marketing pictures.
  'capture_sources',
  'forwarding_routes',
  'images',
  'pipelines',
  'sending_domains',
  'stages',
  'targets',
  'used_form_slugs',
  'webhook_endpoints',
  'workspaces',
];
