import { pick } from 'es-toolkit';
import { Op } from 'sequelize';
import { Opportunity } from '../../src/models/Opportunity.js';
import { SendingDomain } from '../../src/models/SendingDomain.js';
import { WebhookDelivery } from '../../src/models/WebhookDelivery.js';
import { WebhookEndpoint } from '../../src/models/WebhookEndpoint.js';
import { createApiKey } from '../../src/services/accounts/apiKeys/apiKeys.js';
import { listSchemaProperties } from '../../src/services/core/records/contractSchemas.js';
import {
  findRecords,
  insertDerivedRecords,
  updateRecords,
} from '../../src/services/core/records/recordStore.js';
import { createWebhookEndpoint } from '../../src/services/governance/webhooks/webhookEndpoints.js';
import { formatWebhookBody } from '../../src/services/governance/webhooks/webhookEvents.js';
import { createSendingDomain } from '../../src/services/mail/domains/sendingDomains.js';
import { buildPastContext } from './demoWorkspace.js';

const DEMO_DOMAIN = 'harborlight.example';
const DELIVERY_EVENT_TYPE = 'opportunities.updated';
const DELIVERY_COUNT = 8;

function buildWebhookUrl(port) {
  return `http://127.0.0.1:${port}/webhooks/204?source=demo`;
}

async function seedSendingDomain(adminContext, runAs) {
  const { id, dnsRecords } = await createSendingDomain(adminContext, { domain: DEMO_DOMAIN });
  const changes = {
    status: 'verified',
    dnsRecords: dnsRecords.map((dnsRecord) => ({ ...dnsRecord, isFound: true })),
    verifiedAt: adminContext.editedAt,
    checkedAt: adminContext.editedAt,
  };
  await runAs(null, 0, (context) => updateRecords(context, SendingDomain, { id }, changes));
}

function buildDelivery(context, opportunity, index) {
  const { id: recordId, updatedAt: timestamp } = opportunity;
  const data = pick(opportunity, listSchemaProperties('Opportunity'));
  return {
    recordId,
    body: formatWebhookBody(context, { type: DELIVERY_EVENT_TYPE, timestamp, data }),
    durationMs: 80 + ((index * 37) % 120),
    createdAt: timestamp,
    lastAttemptAt: timestamp,
  };
}

/** Logs the latest edits as delivered. It sends nothing: the receiver starts after the seed. */
async function seedDeliveries(context, endpointId) {
  const options = { order: [['updatedAt', 'DESC']], limit: DELIVERY_COUNT };
  const opportunities = await findRecords(context, Opportunity, {}, options);
  const deliveries = opportunities.map((record, index) => buildDelivery(context, record, index));

  await insertDerivedRecords(context, WebhookDelivery, deliveries, {
    endpointId,
    eventType: DELIVERY_EVENT_TYPE,
    status: 'delivered',
    responseStatus: 204,
    attemptCount: 1,
    nextAttemptAt: null,
  });
}

export async function seedConnections({ context, members, runAs }) {
  const adminContext = buildPastContext(context, members.maya, 0);

  await seedSendingDomain(adminContext, runAs);
  await createApiKey(adminContext, { name: 'Web shop', role: 'marketer' });
  await createApiKey(adminContext, { name: 'Accounting export', role: 'manager' });
  const endpoint = await createWebhookEndpoint(adminContext, {
    url: buildWebhookUrl(process.env.DEV_TOOLS_PORT),
    eventTypes: [DELIVERY_EVENT_TYPE, 'quotes.updated'],
  });
  await runAs(members.maya, 0, (memberContext) => seedDeliveries(memberContext, endpoint.id));
}

/** On each start, the DNS server is empty and DEV_TOOLS_PORT can differ from the stored port. */
export async function restoreConnections(dnsServer) {
  const sendingDomain = await SendingDomain.findOne({ where: { domain: DEMO_DOMAIN } });
  for (const { name, value } of sendingDomain?.dnsRecords ?? []) {
    dnsServer.publishRecords(name, { TXT: [value] });
  }

  await WebhookEndpoint.update(
    { url: buildWebhookUrl(process.env.DEV_TOOLS_PORT) },
    { where: { url: { [Op.like]: buildWebhookUrl('%') } } },
  );
}
