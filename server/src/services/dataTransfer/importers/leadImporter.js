import { snakeCase } from 'es-toolkit';
import { Lead } from '../../../models/Lead.js';
import { runInTransaction } from '../../core/records/transactions.js';
import { deriveNameFields } from '../../sales/capture/formFields.js';
import {
  buildNewLeadValues,
  insertLeads,
  scoreAndRouteLeads,
} from '../../sales/leads/leadCreation.js';
import { saveLeadChanges, updateLead } from '../../sales/leads/leads.js';
import { addError, keepUnusedValue } from '../importRows/entryIssues.js';
import { LEAD_IMPORT_FIELDS } from './leadFields.js';
import { readPersonValues } from './personFields.js';
import { matchDraftsByEmail, PERSON_DEFAULTS } from './personMatching.js';

const LEAD_DEFAULTS = { ...PERSON_DEFAULTS, firstName: '', lastName: '', disqualifyReason: null };

function readPerson(entry) {
  const { firstName, lastName, fullName } = entry.values;
  try {
    return deriveNameFields({ firstName, lastName, fullName, ...readPersonValues(entry) });
  } catch (error) {
    if (error.code !== 'EMPTY_SUBMISSION') {
      throw error;
    }
    return null;
  }
}

function readValues(entry) {
  const { values, sources } = entry;
  const { status, source, disqualifyReason = sources.status?.value } = values;
  const person = readPerson(entry);
  if (!person && !values.email) {
    addError(entry, 'NAME_REQUIRED');
  }
  // "LinkedIn" says more than the source that it maps to.
  if (source && snakeCase(sources.source.value) !== source) {
    keepUnusedValue(entry, 'source');
  }

  return {
    status,
    source,
    disqualifyReason: status === 'disqualified' ? disqualifyReason : undefined,
    ...person,
  };
}

/**
 * Routing commits in its own transaction, so that other new leads do not wait for the batch. A batch
 * that then fails has only advanced the round robin.
 */
async function createRecords(context, drafts, importRecord) {
  const leadDrafts = drafts.map(({ newValues }) => ({
    values: buildNewLeadValues({ sourceRef: importRecord.id, ...newValues }),
  }));

  // The batch takes the scoring lock only after it has this second connection. During a rescore,
  // the requests that wait for that lock can exhaust the pool.
  const routedDrafts = await runInTransaction(context, (routingContext) =>
    scoreAndRouteLeads(context, leadDrafts, routingContext),
  );
  return insertLeads(context, routedDrafts);
}

/** A file can skip statuses, but it neither converts a lead nor reopens a converted one. */
async function updateRecord(context, lead, { status, ...changes }) {
  if (!status || [status, lead.status].includes('converted')) {
    return updateLead(context, lead, changes);
  }

  const { disqualifyReason = null, ...otherChanges } = changes;
  const savedLead = await updateLead(context, lead, otherChanges);
  return saveLeadChanges(context, savedLead, { status, disqualifyReason });
}

/** @type {import('./importers.js').Importer} */
export const leadImporter = {
  entityName: 'leads',
  permission: 'leads.import',
  nouns: { one: 'lead', other: 'leads' },
  fields: LEAD_IMPORT_FIELDS,
  identityFields: ['email', 'lastName', 'firstName', 'phone'],
  matchKey: { fields: ['firstName', 'lastName', 'phone', 'company'], nullField: 'email' },
  updatableFields: [...Object.keys(LEAD_DEFAULTS), 'status'],
  allowsConcurrentBatches: true,
  readValues,
  buildDefaults: () => ({ source: 'import', ...LEAD_DEFAULTS }),
  matchUniqueValues: (context, drafts) => matchDraftsByEmail(context, Lead, drafts),
  createRecords,
  updateRecord,
};
