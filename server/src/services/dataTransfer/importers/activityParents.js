import { groupBy } from 'es-toolkit';
import { matchPeopleByEmail } from '../../core/people/personLookup.js';
import { findEntityByParentType } from '../../core/records/entityRegistry.js';
import { findRecords } from '../../core/records/recordStore.js';
import { queryRows } from '../../core/records/transactions.js';
import { addError } from '../importRows/entryIssues.js';
import { listRecordsBySourceId } from '../sourceIds/sourceRecords.js';

const NAME_SQL_BY_PARENT_TYPE = {
  opportunity: 'title',
  contact: 'name',
  lead: "trim(first_name || ' ' || last_name)",
  company: 'name',
};

const PARENT_TYPES_WITH_NAME_INDEX = ['contact', 'lead'];

// Each lookup returns the ids of the matching records for each of its texts.

async function lookUpSourceIds(context, entity, sourceIds) {
  const recordsBySourceId = await listRecordsBySourceId(context, entity.name, sourceIds);
  return sourceIds.map((sourceId) => recordsBySourceId.get(sourceId).map(({ id }) => id));
}

async function lookUpEmails(context, entity, emails) {
  const matches = await matchPeopleByEmail(context, entity.model, emails);
  return matches.map(({ storedId }) => (storedId ? [storedId] : []));
}

async function lookUpNames(context, { model, parentType }, names) {
  const nameSql = NAME_SQL_BY_PARENT_TYPE[parentType];
  // Without this redundant condition, each batch scans all of the workspace's people.
  const indexConditionSql = PARENT_TYPES_WITH_NAME_INDEX.includes(parentType)
    ? `normalize_search_text(${nameSql}) = normalize_search_text(input.text)`
    : 'true';

  const rows = await queryRows(
    context,
    `SELECT input.text, array_agg(id) AS ids
     FROM ${model.tableName} JOIN unnest($names::text[]) AS input (text)
       ON lower(${nameSql}) = lower(input.text) AND ${indexConditionSql}
     WHERE workspace_id = $workspaceId GROUP BY input.text`,
    { names: [...new Set(names)] },
  );
  const idsByName = new Map(rows.map(({ text, ids }) => [text, ids]));
  return names.map((name) => idsByName.get(name) ?? []);
}

// In order of preference: the parent type, the lookup, and the fields that can hold its text.
const LOOKUP_STEPS = [
  ['opportunity', lookUpSourceIds, ['opportunitySourceId', 'parentSourceId']],
  ['opportunity', lookUpNames, ['opportunityTitle']],
  ['contact', lookUpSourceIds, ['contactSourceId', 'parentSourceId']],
  ['lead', lookUpSourceIds, ['contactSourceId', 'parentSourceId']],
  ['company', lookUpSourceIds, ['parentSourceId']],
  ['contact', lookUpEmails, ['email']],
  ['lead', lookUpEmails, ['email']],
  ['contact', lookUpNames, ['contactName', 'parentName']],
  ['lead', lookUpNames, ['contactName', 'parentName']],
  ['opportunity', lookUpNames, ['parentName']],
  ['company', lookUpSourceIds, ['companySourceId']],
  ['company', lookUpNames, ['company', 'parentName']],
];

/** A text that several records have selects none of them. */
async function applyLookupStep(context, drafts, [parentType, lookUpTexts, fields]) {
  const getText = ({ values }) => fields.map((field) => values.reference[field]).find(Boolean);
  const pendingDrafts = drafts
    .filter(({ values }) => !values.parentId)
    .filter(({ values }) => [undefined, parentType].includes(values.reference.parentType))
    .filter(getText);
  if (pendingDrafts.length === 0) {
    return;
  }

  const entity = findEntityByParentType(parentType);
  const idLists = await lookUpTexts(context, entity, pendingDrafts.map(getText));
  for (const [index, ids] of idLists.entries()) {
    if (ids.length === 1) {
      Object.assign(pendingDrafts[index].values, { parentType, parentId: ids[0] });
    }
  }
}

async function lockParents(context, parentType, drafts) {
  const { model } = findEntityByParentType(parentType);
  const where = { id: drafts.map(({ values }) => values.parentId) };
  const options = { attributes: ['id', 'ownerId'], order: ['id'], lock: true };
  const parents = await findRecords(context, model, where, options);

  for (const draft of drafts) {
    draft.parent = parents.find(({ id }) => id === draft.values.parentId);
  }
}

/** Sets each draft's locked `parent` and its `values.parentType` and `parentId`, or rejects it. */
export async function linkParents(context, drafts) {
  for (const step of LOOKUP_STEPS) {
    await applyLookupStep(context, drafts, step);
  }

  const linkedDrafts = drafts.filter(({ values }) => values.parentId);
  const draftsByParentType = groupBy(linkedDrafts, ({ values }) => values.parentType);
  for (const [parentType, typeDrafts] of Object.entries(draftsByParentType)) {
    await lockParents(context, parentType, typeDrafts);
  }

  for (const { entry } of drafts.filter((draft) => !draft.parent)) {
    addError(entry, 'RECORD_NOT_FOUND');
  }
}
