import { matchSuppressions, suppressEmails } from '../../mail/suppressions/bulkSuppressions.js';
import { addError } from '../importRows/entryIssues.js';
import { buildCreatedAtField } from './commonFields.js';
import { splitWords } from './headerAliases.js';
import { getEmailStatus, OPT_OUT_FIELDS } from './optOutFields.js';
import { EMAIL_FIELD, listEntryEmails, readEmails } from './personFields.js';

function listOptOuts(entry) {
  const reason = getEmailStatus(entry) ?? 'subscribed';
  return reason === 'subscribed' ? [] : listEntryEmails(entry).map((email) => ({ email, reason }));
}

/** Suppresses every address of each row that has opted out, whatever else became of the row. */
export function saveOptOuts(context, entries) {
  return suppressEmails(context, entries.flatMap(listOptOuts));
}

/** In a file with an opt-out column, a row without an opt-out is a subscriber's. */
function readValues(entry, { mapping }) {
  const { email } = readEmails(entry);
  const hasOptOutColumn = Object.values(mapping).includes('emailOptOut');
  if (!getEmailStatus(entry)) {
    entry.values.emailStatus = [hasOptOutColumn ? 'subscribed' : 'manual'];
  }

  const reason = getEmailStatus(entry);
  if (!entry.values.email) {
    addError(entry, 'EMAIL_REQUIRED');
  } else if (reason === 'subscribed') {
    addError(entry, 'NOT_OPTED_OUT');
  }
  return { email, reason };
}

async function matchUniqueValues(context, drafts) {
  const emails = drafts.map(({ values }) => values.email);
  const idsByMatchKey = new Map();

  for (const [index, { matchKey, id }] of (await matchSuppressions(context, emails)).entries()) {
    const draft = drafts[index];
    draft.duplicateId = id ?? idsByMatchKey.get(matchKey);
    idsByMatchKey.set(matchKey, draft.duplicateId ?? draft.id);
  }
}

/** @type {import('./importers.js').Importer} */
export const suppressionImporter = {
  entityName: 'suppressions',
  permission: 'leads.import',
  fields: {
    email: { ...EMAIL_FIELD, isIdentifying: true },
    ...OPT_OUT_FIELDS,
    emailStatus: { ...OPT_OUT_FIELDS.emailStatus, fallbackAliases: splitWords('reason status') },
    createdAt: buildCreatedAtField('date'),
  },
  // The person can have repeated an opt-out since, which leaves no trace on its record.
  undoCondition: "reason IN ('manual', 'bounced')",
  getLabel: ({ email }) => email,
  readValues,
  matchUniqueValues,
};
