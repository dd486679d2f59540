import { groupBy, uniq } from 'es-toolkit';
import { findEntity } from '../../core/records/entityRegistry.js';
import { toComparableText } from '../../core/records/normalization.js';
import { getColumnName } from '../../core/records/references.js';
import { queryRows } from '../../core/records/transactions.js';
import { isGloballyUnique, listRecordsBySourceId } from '../sourceIds/sourceRecords.js';
import { addDefaults } from './importDrafts.js';

export function getSourceId({ entry }) {
  return entry.values.sourceId;
}

/** Returns, for each identity field that the row has, whether `record` has the same value. */
function compareIdentity({ values, identityFields }, record) {
  return identityFields
    .filter((field) => values[field])
    .map((field) => toComparableText(values[field]) === toComparableText(record[field]));
}

/** A short id also needs the strongest identity field to agree, or all the others. */
function confirmsSourceId(draft, record) {
  const [isStrongestEqual, ...otherResults] = compareIdentity(draft, record);
  const areOthersEqual = otherResults.length > 0 && otherResults.every(Boolean);
  return isGloballyUnique(getSourceId(draft)) || isStrongestEqual || areOthersEqual;
}

async function matchStoredSourceIds(context, { entityName }, drafts) {
  const sourceIds = drafts.map(getSourceId);
  const recordsBySourceId = await listRecordsBySourceId(context, entityName, sourceIds);
  for (const draft of drafts) {
    const records = recordsBySourceId.get(getSourceId(draft));
    draft.duplicateId = records.find((record) => confirmsSourceId(draft, record))?.id;
  }
}

/** Maps each draft that repeats the id of an earlier one to that draft. */
function findRepeatedDrafts(drafts) {
  const pairs = drafts.map((draft, index) => [
    draft,
    drafts
      .slice(0, index)
      .find(
        (other) =>
          getSourceId(other) === getSourceId(draft) && confirmsSourceId(draft, other.values),
      ),
  ]);
  return new Map(pairs.filter(([, earlierDraft]) => earlierDraft));
}

/** Returns the row's values of the importer's `matchKey` as JSON, or null when it does not apply. */
export function getMatchKey(importer, values) {
  const { fields, nullField } = importer.matchKey ?? {};
  if (!fields || values[nullField]) {
    return null;
  }
  const allValues = addDefaults(importer, values);
  return JSON.stringify(fields.map((field) => allValues[field] ?? null));
}

/** Leaves out the records that another row of the import has created or matched. */
function listEqualRecords(context, importId, importer, matchKeys) {
  const { entityName, identityFields, matchKey } = importer;
  const { model } = findEntity(entityName);
  const toColumn = (field) => `record.${getColumnName(model, field)}`;

  // OFFSET 0 keeps one index lookup for each key, however outdated the table's statistics are.
  return queryRows(
    context,
    `SELECT input.key AS "matchKey", record.id,
       ${identityFields.map((field) => `${toColumn(field)} AS "${field}"`)},
       EXISTS (
         SELECT FROM source_ids WHERE workspace_id = $workspaceId AND record_id = record.id OFFSET 0
       ) AS "hasSourceId"
     FROM unnest($matchKeys::text[]) AS input (key), LATERAL (
       SELECT * FROM ${model.tableName} AS record
       WHERE ${matchKey.nullField ? `${toColumn(matchKey.nullField)} IS NULL` : 'true'}
         AND build_match_key(workspace_id, ARRAY[${matchKey.fields.map((field) => `${toColumn(field)}::text`)}])
           = build_match_key($workspaceId, ARRAY(SELECT json_array_elements_text(input.key::json)))
       OFFSET 0
     ) AS record
     WHERE record.workspace_id = $workspaceId AND NOT EXISTS (
       SELECT FROM import_rows WHERE record_id = record.id AND import_id = $importId OFFSET 0
     )
     ORDER BY record.id`,
    { importId, matchKeys },
  );
}

/**
 * Equal values do not make two rows one record. So each stored record matches one row at most, and
 * none that has another id than its own.
 */
async function matchEqualValues(context, importId, importer, drafts) {
  const keyedDrafts = drafts
    .filter((draft) => !draft.duplicateId)
    .map((draft) => ({ draft, matchKey: getMatchKey(importer, draft.values) }))
    .filter(({ matchKey }) => matchKey);
  if (keyedDrafts.length === 0) {
    return;
  }

  const matchKeys = uniq(keyedDrafts.map(({ matchKey }) => matchKey));
  const records = await listEqualRecords(context, importId, importer, matchKeys);
  const recordsByMatchKey = groupBy(records, (record) => record.matchKey);
  const matchedIds = new Set(drafts.map((draft) => draft.duplicateId));

  for (const { draft, matchKey } of keyedDrafts) {
    draft.duplicateId = recordsByMatchKey[matchKey]?.find(
      (record) =>
        !matchedIds.has(record.id) &&
        !(record.hasSourceId && getSourceId(draft)) &&
        compareIdentity(draft, record).every(Boolean),
    )?.id;
    matchedIds.add(draft.duplicateId);
  }
}

/** Sets `duplicateId` by the row's id, else by a unique value, else by equal values. */
export async function matchDrafts(context, importId, importer, drafts) {
  const isUnmatched = (draft) => !draft.duplicateId;
  const draftsWithId = drafts.filter(getSourceId);
  await matchStoredSourceIds(context, importer, draftsWithId);

  const repeatedDrafts = findRepeatedDrafts(draftsWithId.filter(isUnmatched));
  const distinctDrafts = drafts.filter((draft) => !repeatedDrafts.has(draft));
  await importer.matchUniqueValues?.(context, distinctDrafts.filter(isUnmatched));
  await matchEqualValues(context, importId, importer, distinctDrafts);

  for (const [draft, earlierDraft] of repeatedDrafts) {
    draft.duplicateId = earlierDraft.duplicateId ?? earlierDraft.id;
  }
}
