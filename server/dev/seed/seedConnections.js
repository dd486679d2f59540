import { Op } from 'sequelize';
import { SendingDomain } from '../../src/models/SendingDomain.js';
import { WebhookEndpoint } from '../../src/models/WebhookEndpoint.js';
import { createApiKey } from '../../src/services/accounts/apiKeys/apiKeys.js';
import { updateRecords } from '../../src/services/core/records/recordStore.js';
import { createWebhookEndpoint } from '../../src/services/governance/webhooks/webhookEndpoints.js';
import { createSendingDomain } from '../../src/services/mail/domains/sendingDomains.js';
import { buildPastContext } from './demoWorkspace.js';

const DEMO_DOMAIN = 'harborlight.example';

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

/** The webhook is paused, because its receiver starts after the seed. */
export async function seedConnections({ context, members, runAs }) {
  const adminContext = buildPastContext(context, members.maya, 0);

  await seedSendingDomain(adminContext, runAs);
  await createApiKey(adminContext, { name: 'Web shop', role: 'marketer' });
  await createApiKey(adminContext, { name: 'Accounting export', role: 'manager' });
  await createWebhookEndpoint(adminContext, {
    url: buildWebhookUrl(process.env.DEV_TOOLS_PORT),
    eventTypes: ['opportunities.updated', 'quotes.updated'],
    enabled: false,
  });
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
