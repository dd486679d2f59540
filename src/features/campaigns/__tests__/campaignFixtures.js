import { createTestWorkspace } from '../../../../dev/testing/testWorkspace';

export const SENT_VALUES = {
  state: 'sent',
  startedAt: '2027-01-06T09:00:00.000Z',
  recipientCount: 110,
  skippedCount: 6,
  failedCount: 0,
  hardBouncedCount: 3,
  complainedCount: 1,
  stats: {
    sent: 104,
    delivered: 100,
    opened: 42,
    clicked: 9,
    bounced: 4,
    unsubscribed: 2,
    converted: 3,
  },
  openRate: 0.42,
  clickRate: 0.09,
  conversionRate: 0.03,
};

export function buildCampaign(values) {
  return {
    name: 'Winter update',
    subject: 'What is new',
    body: 'Hi {{firstName}}',
    segment: { tags: [], statuses: [] },
    scheduledAt: null,
    state: 'draft',
    ...values,
  };
}

export function setAudience({ server }, counts) {
  server.setResponse('POST /campaign-audience', {
    skippedCount: 0,
    suppressedCount: 0,
    missingEmailCount: 0,
    ...counts,
  });
}

/** A marketer's workspace that is ready to send to two recipients. */
export async function createMarketingWorkspace(options) {
  const workspace = await createTestWorkspace({
    role: 'marketer',
    postalAddress: '1 Harbor Way',
    ...options,
  });
  setAudience(workspace, { recipientCount: 2 });

  return {
    ...workspace,
    saveCampaign: (values) => workspace.saveRecord('campaigns', buildCampaign(values)),
    listRequestBodies: (route) => workspace.server.listRequests(route).map(({ body }) => body),
  };
}
