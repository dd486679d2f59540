import { compact, difference, uniq, uniqBy } from 'es-toolkit';
import { Op } from 'sequelize';
import { Contact } from '../../../models/Contact.js';
import { Lead } from '../../../models/Lead.js';
import { RecordAlias } from '../../../models/RecordAlias.js';
import { listEmails } from '../../core/people/personAddresses.js';
import { matchPeopleByEmail } from '../../core/people/personLookup.js';
import { findEntity } from '../../core/records/entityRegistry.js';
import { findRecords } from '../../core/records/recordStore.js';
import { getColumnName } from '../../core/records/references.js';
import { queryRows } from '../../core/records/transactions.js';

/** @typedef {{ entity: string, id: string, values: object, isDeleted: boolean }} FoundRecord */

/** The records that belong to a person through their parent, each after its parents. */
const PARENT_FIELD_BY_ENTITY = {
  opportunities: 'contactId',
  tickets: 'contactId',
  quotes: 'opportunityId',
  surveys: 'ticketId',
  'ticket-messages': 'ticketId',
  activities: 'parentId',
};

// A record that was trashed, purged, merged or marked as spam has its last values in the history.
const DELETIONS_SQL = `history_entries AS deletions
  WHERE workspace_id = $workspaceId AND op = 'delete'`;

const IS_LAST_ENTRY_SQL = `NOT EXISTS (
  SELECT FROM history_entries
  WHERE workspace_id = $workspaceId AND record_id = deletions.record_id
    AND sequence_number > deletions.sequence_number AND op IN ('create', 'restore')
)`;

async function listStoredPeople(context, { emails, ids }) {
  async function listMatches(entity, model, otherConditions = []) {
    const matches = await matchPeopleByEmail(context, model, emails);
    const id = compact([...ids, ...matches.map(({ storedId }) => storedId)]);
    const records = await findRecords(context, model, { [Op.or]: [{ id }, ...otherConditions] });
    return records.map((values) => ({ entity, id: values.id, values, isDeleted: false }));
  }

  const conversionConditions = [{ leadId: ids }, { otherLeadIds: { [Op.overlap]: ids } }];
  return [
    ...(await listMatches('contacts', Contact, ids.length > 0 ? conversionConditions : [])),
    ...(await listMatches('leads', Lead)),
  ];
}

function listDeletedPeople(context, { emails, ids }) {
  return queryRows(
    context,
    `SELECT entity, record_id AS id, old_values AS "values", true AS "isDeleted"
     FROM ${DELETIONS_SQL} AND entity IN ('leads', 'contacts') AND (
       record_id = ANY($ids::uuid[]) OR (old_values ->> 'leadId')::uuid = ANY($ids::uuid[])
       OR lower(old_values ->> 'email') = ANY($emails::text[])
       OR lower(old_values ->> 'otherEmails')::jsonb ?| $emails::text[]
     ) AND ${IS_LAST_ENTRY_SQL}`,
    { emails, ids },
  );
}

/**
 * Finds the leads and contacts with the addresses or ids, and those joined to them by another
 * address, a conversion or a merge.
 * @param {{ emails: string[], ids: string[] }} initialKeys
 * @param {(email: string) => boolean} isCustomerAddress
 * @returns {Promise<{ emails: string[], people: FoundRecord[] }>}
 */
export async function findPeople(context, initialKeys, isCustomerAddress) {
  const keys = { ...initialKeys };

  for (;;) {
    const people = uniqBy(
      [...(await listStoredPeople(context, keys)), ...(await listDeletedPeople(context, keys))],
      ({ id }) => id,
    );
    const personIds = people.map(({ id }) => id);
    const aliases = await findRecords(context, RecordAlias, { recordId: personIds });
    const leadIds = people.flatMap(({ values }) => [values.leadId, values.otherLeadIds].flat());
    const ids = compact([...personIds, ...leadIds, ...aliases.map(({ id }) => id)]);
    const emails = people
      .flatMap(({ values }) => listEmails(values))
      .map((address) => address.toLowerCase())
      .filter(isCustomerAddress);

    if (difference([...ids, ...emails], [...keys.ids, ...keys.emails]).length === 0) {
      return { emails: keys.emails, people };
    }
    keys.ids = uniq([...keys.ids, ...ids]);
    keys.emails = uniq([...keys.emails, ...emails]);
  }
}

async function listChildIds(context, entityName, parentIds) {
  const { model } = findEntity(entityName);
  const field = PARENT_FIELD_BY_ENTITY[entityName];
  const rows = await queryRows(
    context,
    `SELECT id FROM ${model.tableName}
     WHERE workspace_id = $workspaceId AND ${getColumnName(model, field)} = ANY($parentIds::uuid[])
     UNION
     SELECT record_id FROM ${DELETIONS_SQL} AND entity = $entityName
       AND old_values ->> $field = ANY($parentIds::uuid[]::text[]) AND ${IS_LAST_ENTRY_SQL}`,
    { entityName, field, parentIds },
  );
  return rows.map(({ id }) => id);
}

/** @returns {Promise<Record<string, string[]>>} The ids of what belongs to the people, by entity. */
export async function findChildIds(context, personIds) {
  const idsByEntity = {};
  for (const entityName of Object.keys(PARENT_FIELD_BY_ENTITY)) {
    const { opportunities = [], tickets = [] } = idsByEntity;
    const parentIds = [...personIds, ...opportunities, ...tickets];
    idsByEntity[entityName] = await listChildIds(context, entityName, parentIds);
  }
  return idsByEntity;
}

/** Lists the mail from or to the addresses on any record, also when held, trashed or spam. */
export async function listMailIds(context, emails) {
  const rows = await queryRows(
    context,
    `SELECT id FROM (
       SELECT workspace_id, id::text, mail ->> 'address' AS address FROM activities
       UNION ALL SELECT workspace_id, id::text, mail ->> 'address' FROM ticket_messages
       UNION ALL SELECT workspace_id, id::text, address FROM held_mails
       UNION ALL SELECT workspace_id, held_mail_id::text, fields ->> 'email' FROM spam_records
       UNION ALL SELECT workspace_id, fields ->> 'id', fields #>> '{mail,address}' FROM spam_records
       UNION ALL SELECT workspace_id, fields ->> 'id', fields #>> '{mail,address}'
         FROM trash_batches, jsonb_array_elements(rows) AS fields
     ) AS mails
     WHERE workspace_id = $workspaceId AND lower(address) = ANY($emails::text[])`,
    { emails },
  );
  return rows.map(({ id }) => id);
}
