import { compact, pick, uniq } from 'es-toolkit';
import { ValidationError } from '../../../errors.js';
import { Campaign } from '../../../models/Campaign.js';
import { CustomField } from '../../../models/CustomField.js';
import { isSameField } from '../../core/customFields/customFieldTransfer.js';
import { getCurrentOption, getCustomFieldPath } from '../../core/records/customFieldValues.js';
import { buildConditionSql } from '../../core/records/listConditions.js';
import { normalizeTags } from '../../core/records/normalization.js';
import { countRecords, findRecords } from '../../core/records/recordStore.js';
import { escapeBindMarkers } from '../../core/records/transactions.js';

const DEFAULT_ENTITY_NAMES = ['leads'];

const WON_OPPORTUNITIES_SQL = "opportunities WHERE workspace_id = $workspaceId AND status = 'won'";

// A customer is on a won opportunity, belongs to its company, or has such a contact's address.
const CUSTOMER_CONTACT_IDS_SQL = `
  SELECT contact_id FROM ${WON_OPPORTUNITIES_SQL}
  UNION ALL
  SELECT (jsonb_array_elements(participants) ->> 'contactId')::uuid
  FROM ${WON_OPPORTUNITIES_SQL} AND participants <> '[]'
  UNION ALL
  SELECT id FROM contacts
  WHERE workspace_id = $workspaceId AND company_id IN (SELECT company_id FROM ${WON_OPPORTUNITIES_SQL})`;

const CUSTOMER_IDS_SQL_BY_ENTITY = {
  contacts: CUSTOMER_CONTACT_IDS_SQL,
  leads: `
    SELECT lead_id FROM ${WON_OPPORTUNITIES_SQL}
    UNION ALL
    SELECT id FROM leads
    WHERE workspace_id = $workspaceId AND company_id IN (SELECT company_id FROM ${WON_OPPORTUNITIES_SQL})
    UNION ALL
    SELECT record_id FROM person_emails
    WHERE workspace_id = $workspaceId AND entity = 'leads' AND email IN (
      SELECT email FROM person_emails
      WHERE workspace_id = $workspaceId AND entity = 'contacts'
        AND record_id IN (${CUSTOMER_CONTACT_IDS_SQL})
    )`,
};

/** Unlike NOT IN, NOT EXISTS stays a hash join when the ids exceed work_mem. */
function buildCustomerSql(entityName) {
  return `EXISTS (
    SELECT 1 FROM (${CUSTOMER_IDS_SQL_BY_ENTITY[entityName]}) AS customers (id)
    WHERE customers.id = people.id
  )`;
}

/**
 * The address also matches the contact that a recipient's lead has since become. PostgreSQL hashes
 * each of the first two subqueries once, or uses its index when it exceeds work_mem.
 */
function buildRecipientSql(idColumnName, conditionSql) {
  const recipientsSql = `SELECT 1 FROM campaign_recipients AS recipients
    WHERE workspace_id = $workspaceId AND ${conditionSql}`;
  return `(
    EXISTS (${recipientsSql} AND recipients.${idColumnName} = people.id)
    OR EXISTS (${recipientsSql} AND sent_at IS NOT NULL AND lower(recipients.email) = lower(people.email))
    OR people.other_emails <> '{}' AND EXISTS (
      ${recipientsSql} AND sent_at IS NOT NULL
        AND lower(recipients.email) = ANY(ARRAY(SELECT lower(unnest(people.other_emails))))
    )
  )`;
}

/** Each filter takes the parameter of its own name. */
function buildPersonSqlByFilter(idColumnName) {
  return {
    tags: 'lower_tags(tags) ?| ARRAY(SELECT lower(unnest($tags::text[])))',
    ownerId: "coalesce(owner_id::text, 'none') = lower($ownerId)",
    companyId: 'company_id = $companyId',
    clickedCampaignId: buildRecipientSql(
      idColumnName,
      'campaign_id = $clickedCampaignId AND clicked_at IS NOT NULL',
    ),
    unclickedCampaignId: `
      ${buildRecipientSql(idColumnName, "campaign_id = $unclickedCampaignId AND status = 'sent' AND bounced_at IS NULL")}
      AND NOT ${buildRecipientSql(idColumnName, 'campaign_id = $unclickedCampaignId AND clicked_at IS NOT NULL')}`,
  };
}

const SQL_BY_FILTER_BY_ENTITY = {
  contacts: buildPersonSqlByFilter('contact_id'),
  leads: {
    ...buildPersonSqlByFilter('lead_id'),
    statuses: 'status = ANY($statuses)',
    sources: 'source = ANY($sources)',
    sourceRef: '$sourceRef = ANY(other_source_refs || source_ref)',
    minScore: 'score >= $minScore',
  },
};

export function normalizeSegment({ statuses = [], tags = [], ...filters }) {
  return { statuses, tags: normalizeTags(tags), ...filters };
}

export function listSegmentEntityNames(segment) {
  return segment.entities ?? DEFAULT_ENTITY_NAMES;
}

function findConditionField(customFields, { field }) {
  return customFields.find((customField) => getCustomFieldPath(customField) === field);
}

/** Records keep an option's former names until a rename has reached all of them. */
function listOptionNames(customField, option) {
  const currentName = getCurrentOption(customField, option);
  const renames = customField.formerOptions.filter(({ to }) => to === currentName);
  return [currentName, ...renames.map(({ from }) => from)];
}

/** Returns `condition` for the entity's field of the same name. Without one, no record has a value. */
function mapCondition(condition, entityName, customFields) {
  const namedField = findConditionField(customFields, condition);
  const ownField =
    namedField &&
    customFields.find((other) => other.entity === entityName && isSameField(other, namedField));
  if (!ownField) {
    return [condition];
  }

  const { operator, value } = condition;
  const field = getCustomFieldPath(ownField);
  if (ownField.type !== 'choice' || !['equals', 'not_equals', 'any_of'].includes(operator)) {
    return [{ ...condition, field }];
  }

  const names = uniq(
    [value]
      .flat()
      .flatMap((option) => listOptionNames(namedField, option))
      .flatMap((option) => listOptionNames(ownField, option)),
  );
  return operator === 'not_equals'
    ? names.map((name) => ({ field, operator, value: name }))
    : [{ field, operator: 'any_of', value: names }];
}

/** A negated filter on a deleted field or campaign would match everyone. */
async function assertSegmentCurrent(context, segment, customFields) {
  const { conditions = [], clickedCampaignId, unclickedCampaignId } = segment;
  const hasFields = conditions.every(
    (condition) => condition.field === 'tags' || findConditionField(customFields, condition),
  );
  const campaignIds = uniq(compact([clickedCampaignId, unclickedCampaignId]));
  const campaignCount = await countRecords(context, Campaign, { id: campaignIds });

  if (!hasFields || campaignCount < campaignIds.length) {
    throw new ValidationError(
      'AUDIENCE_OUTDATED',
      'segment',
      'segment names a custom field or a campaign that does not exist',
    );
  }
}

/**
 * Returns `buildSourceSql(entityName)`, the FROM and WHERE clauses of the entity's records in the
 * segment under the alias `people`, and the `parameters` that they take.
 */
export async function compileSegment(context, input) {
  const segment = normalizeSegment(input);
  const customFields = await findRecords(context, CustomField, { entity: ['leads', 'contacts'] });
  await assertSegmentCurrent(context, segment, customFields);

  const { conditions = [], isCustomer } = segment;
  const usedFilterNames = Object.keys(segment).filter((name) => segment[name].length !== 0);

  function buildSourceSql(entityName) {
    const predicates = [
      'workspace_id = $workspaceId',
      ...Object.values(pick(SQL_BY_FILTER_BY_ENTITY[entityName], usedFilterNames)),
      ...conditions
        .flatMap((condition) => mapCondition(condition, entityName, customFields))
        .map((condition) => escapeBindMarkers(buildConditionSql(condition))),
      isCustomer === true && buildCustomerSql(entityName),
      isCustomer === false && `NOT ${buildCustomerSql(entityName)}`,
    ];
    return `FROM ${entityName} AS people WHERE ${compact(predicates).join(' AND ')}`;
  }

  return { buildSourceSql, parameters: segment };
}
