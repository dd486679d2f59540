import { addDays } from 'date-fns/addDays';
import { isNil, omitBy } from 'es-toolkit';
import { ValidationError } from '../../../errors.js';
import {
  buildNewOpportunityValues,
  insertOpportunities,
  updateOpportunity,
} from '../../sales/opportunities/opportunities.js';
import { assertMatchesSchema } from '../../core/records/contractSchemas.js';
import { truncateVendorText } from '../../vendors/client/vendorText.js';
import { getWorkspaceDate } from '../../core/workspaces/workspaceTime.js';
import { findOrCreateCompanyContactIds } from './opportunityContacts.js';
import { filterFirstPipelineStages } from '../../sales/opportunities/stages.js';

const DEFAULT_DAYS_TO_CLOSE = 30;

export function getOpportunityCurrency({ sync }, vendorRecord) {
  return vendorRecord.currency || sync.account.currency;
}

function assertWorkspaceCurrency({ workspace }, currency) {
  if (currency !== workspace.currency) {
    throw new ValidationError(
      'CURRENCY_MISMATCH',
      'currency',
      `currency must be "${workspace.currency}", received "${currency}"`,
    );
  }
}

function buildDefaultLostReason({ sync }) {
  return `Lost in ${sync.vendor.name}`;
}

/** Leaves out each value that the vendor does not have, so that it does not replace Tercet's. */
export function buildOpportunityValues(context, vendorRecord) {
  const { externalStageId, closesAt, closeDate } = vendorRecord;
  assertWorkspaceCurrency(context, getOpportunityCurrency(context, vendorRecord));

  const isOpportunityStage = (stage) => stage.externalId === externalStageId;
  const status = vendorRecord.status ?? context.sync.vendorStages.find(isOpportunityStage)?.status;
  const lostReason = status === 'lost' ? truncateVendorText(vendorRecord.lostReason) : '';
  const values = omitBy(
    {
      title: truncateVendorText(vendorRecord.title),
      amount: Number(vendorRecord.amount ?? 0).toFixed(2),
      closeDate: closesAt ? getWorkspaceDate(context.workspace, new Date(closesAt)) : closeDate,
      stageId: context.sync.stageMappings.find(isOpportunityStage)?.stageId,
      status,
      lostReason: lostReason || null,
      contactId: vendorRecord.contactId,
    },
    isNil,
  );
  assertMatchesSchema('OpportunityFields', values);
  return values;
}

function buildDefaults(context, { status = 'open', updatedAt }) {
  const isOpen = status === 'open';
  const closesAt = isOpen ? addDays(new Date(), DEFAULT_DAYS_TO_CLOSE) : updatedAt;

  return {
    status,
    stageId: filterFirstPipelineStages(context.sync.stages).at(isOpen ? 0 : -1).id,
    closeDate: getWorkspaceDate(context.workspace, closesAt),
    lostReason: status === 'lost' ? buildDefaultLostReason(context) : null,
  };
}

export async function insertImportedOpportunities(context, entries) {
  const recordsWithoutContact = entries
    .filter(({ input }) => !input.contactId)
    .map((entry) => entry.vendorRecord);
  const contactIds = await findOrCreateCompanyContactIds(context, recordsWithoutContact);

  const valueSets = entries.map(({ vendorRecord, input }) =>
    buildNewOpportunityValues({
      ...buildDefaults(context, input),
      contactId: contactIds.get(vendorRecord.externalId),
      ...input,
    }),
  );
  return insertOpportunities(context, valueSets, null);
}

export async function updateImportedOpportunity(
  context,
  opportunity,
  { closeDate, lostReason, ...changes },
) {
  const isLost = (changes.status ?? opportunity.status) === 'lost';
  const savedOpportunity = await updateOpportunity(context, opportunity, {
    ...changes,
    lostReason: isLost
      ? (lostReason ?? opportunity.lostReason ?? buildDefaultLostReason(context))
      : null,
  });

  // Closing sets the close date to the day of the edit, so the vendor's date follows it.
  return closeDate ? updateOpportunity(context, savedOpportunity, { closeDate }) : savedOpportunity;
}
