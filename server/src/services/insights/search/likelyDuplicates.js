import { groupBy, uniq } from 'es-toolkit';
import { assertPermission } from '../../core/access/permissions.js';
import { getVisibleRecord, serializeRecords } from '../../core/access/visibleRecords.js';
import { listPhones } from '../../core/people/personAddresses.js';
import { matchPeopleByPhone } from '../../core/people/personLookup.js';
import { findEntity } from '../../core/records/entityRegistry.js';
import {
  decodeCursor,
  encodeCursor,
  findPage,
  NEWEST_FIRST,
} from '../../core/records/pagination.js';
import { findRecords } from '../../core/records/recordStore.js';
import { queryRows } from '../../core/records/transactions.js';

/**
 * @typedef {object} DuplicatePair
 * @property {('name' | 'phone')[]} reasons
 * @property {object} survivor
 * @property {object} duplicate
 */

// A number that more people have is a switchboard's.
const MAX_PEOPLE_PER_PHONE = 4;
const MAX_NAME_MATCH_COUNT = 10;

// The expressions of the indexes leads_by_search_name and contacts_by_search_name.
const NAME_KEY_SQL_BY_ENTITY = {
  leads: "normalize_search_text(btrim(first_name || ' ' || last_name))",
  contacts: 'normalize_search_text(name)',
};

function listNameMatches(context, entity, people) {
  const { tableName } = entity.model;
  const nameKeySql = NAME_KEY_SQL_BY_ENTITY[entity.name];

  return queryRows(
    context,
    `SELECT person.id AS "personId", other.id AS "otherId", 'name' AS reason
     FROM (
       SELECT id, company_id, normalize_search_text(company) AS company_key, ${nameKeySql} AS name_key
       FROM ${tableName} WHERE workspace_id = $workspaceId AND id = ANY($ids::uuid[])
     ) AS person, LATERAL (
       SELECT id FROM ${tableName}
       WHERE workspace_id = $workspaceId AND ${nameKeySql} = name_key AND name_key <> ''
         AND (company_id = person.company_id OR normalize_search_text(company) = company_key)
       LIMIT ${MAX_NAME_MATCH_COUNT}
     ) AS other`,
    { ids: people.map((person) => person.id) },
  );
}

async function listPhoneMatches(context, entity, people) {
  const entries = people.flatMap((person) =>
    listPhones(person).map((phone) => ({ personId: person.id, phone })),
  );
  const phones = entries.map((entry) => entry.phone);
  const idLists = await matchPeopleByPhone(context, entity.model, phones);

  return entries.flatMap(({ personId }, index) =>
    idLists[index].length > MAX_PEOPLE_PER_PHONE
      ? []
      : idLists[index].map((otherId) => ({ personId, otherId, reason: 'phone' })),
  );
}

function compareCreation(first, second) {
  return first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1);
}

/** False when a member has dismissed the match, or a record was deleted since it was found. */
function isOpenMatch({ person, other }) {
  return (
    Boolean(person && other) &&
    !person.nonDuplicateIds.includes(other.id) &&
    !other.nonDuplicateIds.includes(person.id)
  );
}

/** Lists `{ person, other, reasons }` for the likely duplicates of `people`, newest first. */
async function findMatches(context, entity, people) {
  const matches = [
    ...(await listNameMatches(context, entity, people)),
    ...(await listPhoneMatches(context, entity, people)),
  ].filter(({ personId, otherId }) => personId !== otherId);

  const ids = uniq(matches.flatMap(({ personId, otherId }) => [personId, otherId]));
  const storedRecords = await findRecords(context, entity.model, { id: ids });
  const records = await serializeRecords(context, entity, storedRecords);
  const recordsById = new Map(records.map((record) => [record.id, record]));

  return Object.values(groupBy(matches, ({ personId, otherId }) => `${personId} ${otherId}`))
    .map((pairMatches) => ({
      person: recordsById.get(pairMatches[0].personId),
      other: recordsById.get(pairMatches[0].otherId),
      reasons: uniq(pairMatches.map((match) => match.reason)),
    }))
    .filter(isOpenMatch)
    .toSorted((first, second) => compareCreation(second.person, first.person));
}

/** Lists the likely duplicates of one record, which is the `survivor` of each pair. */
async function listRecordPairs(context, entity, recordId) {
  const record = await getVisibleRecord(context, entity, recordId);
  const matches = await findMatches(context, entity, [record]);

  const pairs = matches.map(({ person, other, reasons }) => ({
    reasons,
    survivor: person,
    duplicate: other,
  }));
  return { pairs, nextCursor: null };
}

/** Compares `limit` records, newest first, with all older ones. The older record is the `survivor`. */
async function listWorkspacePairs(context, entity, { cursor, limit }) {
  const { records, nextPosition } = await findPage(context, entity.model, {
    where: {},
    sort: NEWEST_FIRST,
    position: decodeCursor(cursor),
    limit,
  });
  const matches = await findMatches(context, entity, records);

  const pairs = matches
    .filter(({ person, other }) => compareCreation(other, person) < 0)
    .map(({ person, other, reasons }) => ({ reasons, survivor: other, duplicate: person }));
  return { pairs, nextCursor: nextPosition && encodeCursor(nextPosition) };
}

/**
 * Finds leads or contacts with the same phone number, or with the same name and company.
 * @returns {Promise<{ pairs: DuplicatePair[], nextCursor: string | null }>}
 */
export async function listLikelyDuplicates(context, { entity: entityName, recordId, ...page }) {
  // Every role that can merge also reads all leads and contacts.
  assertPermission(context, 'records.merge');

  const entity = findEntity(entityName);
  return recordId
    ? listRecordPairs(context, entity, recordId)
    : listWorkspacePairs(context, entity, page);
}
