import { randomUUID } from 'node:crypto';
import { CampaignPause } from '../../../src/models/CampaignPause.js';
import { findEntity } from '../../../src/services/core/records/entityRegistry.js';
import {
  addApiKeyClient,
  addMemberClient,
  createAdminClient,
  generateEmail,
} from '../../helpers/accountFixtures.js';
import {
  buildOutboxItem,
  buildUpdateItem,
  createHttpClient,
  readData,
} from '../../helpers/apiClient.js';
import { uploadFile } from '../../helpers/importFixtures.js';
import { postMessage } from '../../helpers/mailFixtures.js';
import { vendorMocks } from '../../helpers/testServer.js';
import { moveTicketToStatus } from '../../helpers/ticketFixtures.js';
import { answerConsent } from '../../helpers/vendorFixtures.js';
import { waitForRuns } from '../../helpers/workflowFixtures.js';
import { EXPECTATION_BY_ENTITY } from './outboxExpectations.js';
import { mapRoles, ROLES } from './roles.js';

// The server creates these as a side effect of other requests.
const DERIVED_ENTITY_NAMES = [
  'company-summaries',
  'integrations',
  'stage-changes',
  'surveys',
  'workflow-runs',
];

export function createInvitation({ http }) {
  return readData(http.post('/invitations').send({ email: generateEmail(), role: 'admin' }));
}

export async function createApiKey(admin) {
  const { apiKey } = await addApiKeyClient(admin, 'agent');
  return apiKey;
}

/** Returns a key's client for each role. The rep's key works on the records of the rep. */
export function addKeyClientsByRole({ clientsByRole: { admin, rep } }) {
  return mapRoles((role) =>
    addApiKeyClient(admin, role, { ownerId: role === 'rep' ? rep.member.id : null }),
  );
}

export function createMeeting({ clientsByRole, records }) {
  return clientsByRole.admin.createRecord('activities', {
    parentType: 'contact',
    parentId: records.contacts.id,
    kind: 'meeting',
    dueAt: '2099-01-15T09:00:00.000Z',
    guests: [{ email: generateEmail() }],
  });
}

/** The rep owns every record that reps may edit, so that only the role decides an outcome. */
function getOwnerClient({ clientsByRole }, entityName, role) {
  const { rolesByOp, isPrivate } = EXPECTATION_BY_ENTITY[entityName];
  const ownerRole = isPrivate ? role : 'rep';
  const editorRoles = rolesByOp.update ?? rolesByOp.create ?? rolesByOp.delete;
  return clientsByRole[editorRoles.includes(ownerRole) ? ownerRole : 'admin'];
}

/** Creates a record that `role` can see if it may read the entity. */
export async function createTargetRecord(workspace, entityName, role) {
  const { buildValues, insertRecord } = EXPECTATION_BY_ENTITY[entityName];
  const owner = getOwnerClient(workspace, entityName, role);
  return insertRecord
    ? insertRecord(owner)
    : owner.createRecord(entityName, await buildValues(workspace.records, owner));
}

/** Builds a valid item for `role`. An update or a delete gets a new record of its own. */
export async function buildValidItem(workspace, entityName, op, role) {
  const { buildValues, changes } = EXPECTATION_BY_ENTITY[entityName];
  if (op === 'create') {
    const owner = getOwnerClient(workspace, entityName, role);
    const values = await buildValues(workspace.records, owner);
    const isCommand = !findEntity(entityName).model;
    return buildOutboxItem(entityName, op, isCommand ? values : { id: randomUUID(), ...values });
  }

  const record = await createTargetRecord(workspace, entityName, role);
  return op === 'update'
    ? buildUpdateItem(entityName, record, changes)
    : buildOutboxItem(entityName, op, { id: record.id });
}

/** True when `values` names another record, as `contactId` and `targetMemberIds` do. */
export function hasReferences(values = {}) {
  return Object.keys(values).some((field) => /Ids?$/.test(field));
}

async function authorizeVendor({ http }, path, provider) {
  const account = vendorMocks[provider].createAccount();
  account.addPage?.('Acme Tools');
  await createHttpClient().get(await answerConsent(http.post(path).send({ provider }), account));
}

async function connectSocialPage(admin) {
  await authorizeVendor(admin, '/social-authorizations', 'meta');
  const [{ id, availablePages }] = await admin.getData('/social-connections');
  return readData(
    admin.http.post(`/social-connections/${id}/page`).send({ pageId: availablePages[0].id }),
  );
}

async function insertEndedPause({ workspace }) {
  const { dataValues } = await CampaignPause.create({
    workspaceId: workspace.id,
    reason: 'bounces',
    sentCount: 100,
    affectedCount: 10,
    maxRate: 0.05,
    resumedAt: new Date(),
  });
  return dataValues;
}

async function addMailRecords(admin, records) {
  await admin.updateRecord('contacts', records.contacts, { email: generateEmail() });
  records.attachments = await readData(
    admin.http.post('/attachments').attach('file', Buffer.from('Confidential'), 'quote.txt'),
  );
  records.messages = await readData(
    postMessage(admin, 'contact', records.contacts, { attachmentIds: [records.attachments.id] }),
  );

  await moveTicketToStatus(admin, records.tickets, 'resolved');
  await admin.http.post(`/tickets/${records.tickets.id}/survey`);
}

/** Creates a workspace with a member of each role, and `records` keyed by first path segment. */
export async function createPopulatedWorkspace() {
  const admin = await createAdminClient();
  const clientsByRole = {};
  for (const role of ROLES) {
    clientsByRole[role] = await addMemberClient(admin, role);
  }

  const records = {
    workspaces: admin.workspace,
    members: admin.member,
    'api-keys': await createApiKey(admin),
    invitations: await createInvitation(admin),
    imports: await readData(uploadFile(clientsByRole.marketer, 'leads', 'Name\nRaman')),
    'campaign-pauses': await insertEndedPause(admin),
    'social-connections': await connectSocialPage(admin),
  };
  const workspace = { clientsByRole, records };
  for (const entityName of Object.keys(EXPECTATION_BY_ENTITY)) {
    if (findEntity(entityName).model) {
      records[entityName] = await createTargetRecord(workspace, entityName, 'admin');
    }
  }

  await admin.updateRecord('tickets', records.tickets, { companyId: records.companies.id });
  await addMailRecords(admin, records);
  await authorizeVendor(admin, '/integration-authorizations', 'hubspot');
  await waitForRuns(admin);
  for (const entityName of DERIVED_ENTITY_NAMES) {
    [records[entityName]] = await admin.getData(`/${entityName}`);
  }
  return workspace;
}
