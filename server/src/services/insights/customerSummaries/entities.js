import { CompanySummary } from '../../../models/CompanySummary.js';
import { listSummaryOwners } from './companyFacts.js';
import { addSummarySections, createSummaryReader } from './companySummaries.js';

/** Syncs what each team knows about a company to the phones of those who may not read the records. */
export const companySummaryEntity = {
  name: 'company-summaries',
  schemaName: 'CompanySummary',
  model: CompanySummary,
  isDerived: true,
  permissions: { read: 'contacts.read' },
  listOwners: listSummaryOwners,
  addDerivedFields: addSummarySections,
  createRecordReader: createSummaryReader,
};
