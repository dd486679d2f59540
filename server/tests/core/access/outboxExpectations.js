import { randomUUID } from 'node:crypto';
import { BlockedSender } from '../../../src/models/BlockedSender.js';
import { ForwardingRoute } from '../../../src/models/ForwardingRoute.js';
import { HeldMail } from '../../../src/models/HeldMail.js';
import { Notification } from '../../../src/models/Notification.js';
import { WebhookEndpoint } from '../../../src/models/WebhookEndpoint.js';
import { encryptJson } from '../../../src/services/core/secrets/encryption.js';
import { generateEmail } from '../../helpers/accountFixtures.js';
import { createCompanyFixture } from '../../helpers/companyFixtures.js';
import { createDomainFixture } from '../../helpers/domainFixtures.js';
import {
  buildConversionItem,
  createContactFixture,
  createLeadFixture,
} from '../../helpers/salesFixtures.js';
import { createTicketFixture } from '../../helpers/ticketFixtures.js';
import { listenForWebhooks } from '../../helpers/webhookFixtures.js';
import { buildWorkflowValues } from '../../helpers/workflowFixtures.js';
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

export const WEBHOOK_VALUES = {
  url: (await listenForWebhooks()).url,
  eventTypes: ['leads.created'],
  enabled: false,
};

let targetCount = 0;

/** A member has one target for a month, so each target gets its own. */
function generateMonth() {
  targetCount += 1;
  return `${2100 + targetCount}-01`;
}

function allowWrites(roles) {
  return { create: roles, update: roles, delete: roles };
}

async function buildMergeValues(createRecord, client) {
  const [survivor, duplicate] = await Promise.all([createRecord(client), createRecord(client)]);
  return { survivorId: survivor.id, duplicateId: duplicate.id };
}

/** Returns the second note. */
async function insertTicketWithNotes(client, contact) {
  const { id: ticketId } = await createTicketFixture(client, { contactId: contact.id });
  await client.createRecord('ticket-messages', { ticketId, body: 'First' });
  return client.createRecord('ticket-messages', { ticketId, body: 'Second' });
}

export function buildNoteValues(parentType, { id }) {
  return { parentType, parentId: id, kind: 'note', body: 'Confidential' };
}

/**
 * For each outbox entity: the roles of each op, valid create values, and valid `changes`.
 * `buildValues` receives the workspace's records by entity, and the client that owns them.
 * A record that `isPrivate` is visible to one member alone. An API key can write neither such an
 * entity nor one that `isMemberOnly`.
 */
export const EXPECTATION_BY_ENTITY = {
  leads: {
    rolesByOp: { ...allowWrites(SALES), create: LEAD_READERS },
    buildValues: () => ({ lastName: 'Raman' }),
    changes: { phone: '555 0101' },
  },
  companies: {
    rolesByOp: { ...allowWrites(CONTACT_EDITORS), delete: MANAGERS },
    buildValues: () => ({ name: 'Raman Labs' }),
    changes: { phone: '555 0101' },
  },
  contacts: {
    rolesByOp: { ...allowWrites(CONTACT_EDITORS), delete: MANAGERS },
    buildValues: () => ({ name: 'Priya Raman' }),
    changes: { phone: '555 0101' },
  },
  opportunities: {
    rolesByOp: allowWrites(SALES),
    buildValues: ({ contacts }) => ({
      contactId: contacts.id,
      title: 'Raman fit-out',
      closeDate: '2099-01-15',
    }),
    changes: { title: 'Renamed' },
  },
  quotes: {
    rolesByOp: allowWrites(SALES),
    buildValues: ({ opportunities }) => ({ opportunityId: opportunities.id }),
    changes: { terms: 'Half on order.' },
  },
  products: {
    rolesByOp: allowWrites(MANAGERS),
    buildValues: () => ({ name: 'Raman rack', unitPrice: '10.00' }),
    changes: { active: false },
  },
  targets: {
    rolesByOp: allowWrites(MANAGERS),
    buildValues: ({ opportunities }) => ({
      memberId: opportunities.ownerId,
      month: generateMonth(),
      amount: '1000.00',
    }),
    changes: { amount: '2000.00' },
  },
  pipelines: {
    rolesByOp: allowWrites(ADMIN),
    buildValues: () => ({ name: randomUUID() }),
    changes: { order: 5 },
  },
  activities: {
    rolesByOp: allowWrites(CONTACT_EDITORS),
    buildValues: ({ contacts }) => ({
      ...buildNoteValues('contact', contacts),
      kind: 'task',
      dueAt: '2099-01-15T09:00:00Z',
    }),
    changes: { done: true },
  },
  tickets: {
    rolesByOp: allowWrites(SUPPORT),
    buildValues: ({ contacts }) => ({ contactId: contacts.id, subject: 'Raman pallet' }),
    changes: { priority: 'high' },
  },
  'ticket-messages': {
    rolesByOp: { create: SUPPORT_READERS },
    buildValues: ({ tickets }) => ({ ticketId: tickets.id, body: 'Confidential' }),
  },
  campaigns: {
    rolesByOp: allowWrites(MARKETING),
    buildValues: () => ({ name: 'Raman news', subject: 'News', body: 'Hello' }),
    changes: { name: 'Renamed' },
  },
  'landing-pages': {
    rolesByOp: allowWrites(MARKETING),
    buildValues: () => ({ title: 'Spring offer', slug: randomUUID(), content: 'Save 15%.' }),
    changes: { title: 'Renamed' },
  },
  'social-posts': {
    rolesByOp: allowWrites(MARKETING),
    buildValues: (records) => ({ connectionId: records['social-connections'].id, body: 'Hello' }),
    changes: { body: 'Hello again' },
  },
  'sending-domains': {
    rolesByOp: { update: ADMIN, delete: ADMIN },
    isMemberOnly: true,
    insertRecord: (client) => createDomainFixture(client, 'acme.example'),
    changes: { supportAddress: 'help@acme.example' },
  },
  'webhook-endpoints': {
    rolesByOp: { update: ADMIN, delete: ADMIN },
    isMemberOnly: true,
    // The tests need more endpoints than a workspace may create.
    insertRecord: ({ workspace }) =>
      WebhookEndpoint.create({
        ...WEBHOOK_VALUES,
        workspaceId: workspace.id,
        encryptedSecret: encryptJson({ workspaceId: workspace.id }, `whsec_${'A'.repeat(32)}`),
      }),
    changes: { eventTypes: ['leads.updated'] },
  },
  suppressions: {
    rolesByOp: { create: MARKETING, delete: MARKETING },
    buildValues: () => ({ email: generateEmail() }),
  },
  stages: {
    rolesByOp: allowWrites(ADMIN),
    buildValues: () => ({ name: randomUUID(), probability: 5 }),
    changes: { probability: 10 },
  },
  templates: {
    rolesByOp: allowWrites(ADMIN),
    buildValues: () => ({ kind: 'workflow', subject: 'Welcome', body: 'Hello' }),
    changes: { body: 'Hello again' },
  },
  'custom-fields': {
    rolesByOp: allowWrites(ADMIN),
    buildValues: () => ({ entity: 'leads', name: randomUUID(), type: 'text' }),
    changes: { order: 5 },
  },
  'scoring-rules': {
    rolesByOp: allowWrites(ADMIN),
    buildValues: () => ({ field: 'email', operator: 'present', points: 5 }),
    changes: { points: 10 },
  },
  'routing-rules': {
    rolesByOp: allowWrites(ADMIN),
    buildValues: (_records, { member }) => ({ targetMemberIds: [member.id] }),
    changes: { mode: 'fixed' },
  },
  'capture-sources': {
    rolesByOp: allowWrites(ADMIN),
    buildValues: () => ({ kind: 'web_form', name: 'Website' }),
    changes: { enabled: false },
  },
  workflows: {
    rolesByOp: allowWrites(ADMIN),
    buildValues: () => buildWorkflowValues({ trigger: 'ticket_resolved' }),
    changes: { enabled: false },
  },
  sequences: {
    rolesByOp: allowWrites(MARKETING_READERS),
    buildValues: () => ({ name: 'Raman follow-up', steps: [{ type: 'wait', days: 1 }] }),
    changes: { enabled: false },
  },
  'sequence-enrollments': {
    rolesByOp: allowWrites(LEAD_READERS),
    buildValues: async ({ sequences }, client) => ({
      sequenceId: sequences.id,
      parentType: 'lead',
      parentId: (await createLeadFixture(client)).id,
    }),
    changes: { status: 'stopped' },
  },
  'saved-views': {
    rolesByOp: allowWrites(ROLES),
    isPrivate: true,
    buildValues: () => ({ entity: 'contacts', name: randomUUID(), filters: {} }),
    changes: { filters: { q: 'Berg' } },
  },
  'held-mails': {
    rolesByOp: { delete: SUPPORT_READERS },
    insertRecord: ({ workspace }) =>
      HeldMail.create({
        workspaceId: workspace.id,
        mailbox: 'support',
        reason: 'suspected_spam',
        name: 'Trade Weekly',
        subject: 'News',
        excerpt: '',
      }),
  },
  'blocked-senders': {
    rolesByOp: { delete: SUPPORT },
    insertRecord: ({ workspace }) =>
      BlockedSender.create({ workspaceId: workspace.id, address: generateEmail() }),
  },
  'forwarding-routes': {
    rolesByOp: { delete: ADMIN },
    isMemberOnly: true,
    insertRecord: ({ workspace }) =>
      ForwardingRoute.create({
        workspaceId: workspace.id,
        address: generateEmail(),
        mailbox: 'support',
        status: 'verified',
      }),
  },
  notifications: {
    rolesByOp: { update: ROLES },
    isPrivate: true,
    insertRecord: ({ workspace, member }) =>
      Notification.create({
        workspaceId: workspace.id,
        memberId: member.id,
        kind: 'lead_assigned',
        title: 'Raman',
      }),
    changes: { read: true },
  },
  'lead-conversions': {
    rolesByOp: { create: SALES },
    buildValues: async (_records, client) =>
      buildConversionItem(await createLeadFixture(client, { status: 'qualified' })).payload,
  },
  'lead-merges': {
    rolesByOp: { create: MANAGERS },
    buildValues: (_records, client) => buildMergeValues(createLeadFixture, client),
  },
  'ticket-merges': {
    rolesByOp: { create: SUPPORT },
    buildValues: async ({ contacts }, client) => ({
      survivorId: (await insertTicketWithNotes(client, contacts)).ticketId,
      duplicateId: (await insertTicketWithNotes(client, contacts)).ticketId,
    }),
  },
  'ticket-splits': {
    rolesByOp: { create: SUPPORT },
    buildValues: async ({ contacts }, client) => ({
      ticketMessageId: (await insertTicketWithNotes(client, contacts)).id,
      ticketId: randomUUID(),
    }),
  },
  'spam-reports': {
    rolesByOp: { create: SUPPORT },
    buildValues: async ({ contacts }, client) => ({
      id: randomUUID(),
      ticketId: (await insertTicketWithNotes(client, contacts)).ticketId,
    }),
  },
  'company-merges': {
    rolesByOp: { create: MANAGERS },
    buildValues: (_records, client) => buildMergeValues(createCompanyFixture, client),
  },
  'contact-merges': {
    rolesByOp: { create: MANAGERS },
    buildValues: (_records, client) => buildMergeValues(createContactFixture, client),
  },
};
