import { queryRows } from '../../src/services/core/records/transactions.js';
import { createDemoWorkspace, isDemoWorkspaceSeeded } from './demoWorkspace.js';
import { seedCompanies } from './seedCompanies.js';
import { seedDuplicates } from './seedDuplicates.js';
import { seedInboxes } from './seedInboxes.js';
import { seedIntegrations } from './seedIntegrations.js';
import { seedLeads } from './seedLeads.js';
import { seedLeadSources } from './seedLeadSources.js';
import { seedMarketing } from './seedMarketing.js';
import { seedMeetings } from './seedMeetings.js';
import { seedCustomization } from './seedCustomization.js';
import { seedQuarter } from './seedQuarter.js';
import { seedQuotes } from './seedQuotes.js';
import { seedSales } from './seedSales.js';
import { seedSequences } from './seedSequences.js';
import { seedSupport } from './seedSupport.js';
import { seedWorkflows } from './seedWorkflows.js';

function excludeNotificationsFromAlerts(context) {
  return queryRows(
    context,
    'UPDATE notifications SET notified_at = NULL WHERE workspace_id = $workspaceId',
  );
}

/** Seeds once for each database. Drop the database to seed again. */
export async function seedDemoWorkspace(vendorMocks) {
  if (await isDemoWorkspaceSeeded()) {
    return;
  }

  const demo = await createDemoWorkspace();
  await seedLeads(demo);
  await seedSales(demo);
  await seedCompanies(demo);
  await seedMeetings(demo);
  await seedQuotes(demo);
  await seedSupport(demo);
  await seedInboxes(demo);
  await seedMarketing(demo);
  await seedCustomization(demo);
  await seedIntegrations(demo, vendorMocks);
  await seedQuarter(demo);
  await seedLeadSources(demo);
  await seedDuplicates(demo);
  await seedWorkflows(demo);
  await seedSequences(demo);
  await demo.runAs(demo.members.maya, 0, excludeNotificationsFromAlerts);
}
