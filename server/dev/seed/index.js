import { queryRows } from '../../src/services/core/records/transactions.js';
import { createDemoWorkspace, isDemoWorkspaceSeeded } from './demoWorkspace.js';
import { seedImages } from './seedBrand.js';
import { seedCompanies } from './seedCompanies.js';
import { seedConnections } from './seedConnections.js';
import { seedDuplicates } from './seedDuplicates.js';
import { seedHistory } from './seedHistory.js';
import { seedImport } from './seedImport.js';
import { seedInboxes } from './seedInboxes.js';
import { seedIntegrations } from './seedIntegrations.js';
import { seedLeadRules, seedLeads } from './seedLeads.js';
import { seedLeadSources } from './seedLeadSources.js';
import { seedMarketing } from './seedMarketing.js';
import { seedMeetings } from './seedMeetings.js';
import { seedCustomization } from './seedCustomization.js';
import { seedQuarter } from './seedQuarter.js';
import { seedQuotes } from './seedQuotes.js';
import { seedRenewals } from './seedRenewals.js';
import { seedSales } from './seedSales.js';
import { seedSequences } from './seedSequences.js';
import { seedSupport } from './seedSupport.js';
import { seedTrash } from './seedTrash.js';
import { seedWorkflows } from './seedWorkflows.js';

/** No seeded notification causes an alert, and only those of the last two days are unread. */
function backdateNotifications(context) {
  return queryRows(
    context,
    `UPDATE notifications SET notified_at = NULL, read = created_at < now() - interval '2 days'
     WHERE workspace_id = $workspaceId`,
  );
}

/** Seeds once for each database. Drop the database to seed again. */
export async function seedDemoWorkspace(vendorMocks) {
  if (await isDemoWorkspaceSeeded()) {
    return;
  }

  const demo = await createDemoWorkspace();
  demo.imageUrls = await seedImages(demo);
  await seedLeadRules(demo);
  await seedHistory(demo);
  await seedLeads(demo);
  await seedSales(demo);
  await seedCompanies(demo);
  await seedMeetings(demo);
  await seedQuotes(demo);
  await seedSequences(demo);
  await seedSupport(demo);
  await seedInboxes(demo);
  await seedMarketing(demo);
  await seedCustomization(demo);
  await seedIntegrations(demo, vendorMocks);
  await seedRenewals(demo);
  await seedQuarter(demo);
  await seedLeadSources(demo);
  await seedDuplicates(demo);
  await seedWorkflows(demo);
  await seedImport(demo);
  await seedConnections(demo);
  await seedTrash(demo);
  await demo.runAs(demo.members.maya, 0, backdateNotifications);
}
