import { CaptureSource } from '../../src/models/CaptureSource.js';
import { LandingPage } from '../../src/models/LandingPage.js';
import { Lead } from '../../src/models/Lead.js';
import {
  findRecord,
  findRecords,
  updateRecords,
} from '../../src/services/core/records/recordStore.js';

/** A landing page takes as many leads as it has submissions; any other source takes them all. */
async function attributeLeads(context, source) {
  const page = await findRecord(context, LandingPage, { id: source.id });
  const leads = await findRecords(
    context,
    Lead,
    { source: source.kind, sourceRef: null },
    { order: [['createdAt', 'DESC']], limit: page?.submissions },
  );

  await updateRecords(context, Lead, { id: leads.map(({ id }) => id) }, { sourceRef: source.id });

  const lastLeadAt = source.lastLeadAt ?? leads[0]?.createdAt ?? null;
  await updateRecords(context, CaptureSource, { id: source.id }, { lastLeadAt });
}

/** Links the demo leads to their capture sources, which are seeded after them. */
export function seedLeadSources({ runAs }) {
  return runAs(null, 0, async (context) => {
    for (const source of await findRecords(context, CaptureSource, { enabled: true })) {
      await attributeLeads(context, source);
    }
  });
}
