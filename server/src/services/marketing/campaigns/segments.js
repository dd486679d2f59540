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

/** Selects the ids of the leads and contacts that have an address of the query `emailsSql`. */
function buildPersonIdsSql(emailsSql) {
  return `SELECT record_id FROM person_emails
    WHERE workspace_id = $workspaceId AND entity IN ('leads', 'contacts') AND email IN (${emailsSql})`;
}

/** Unlike NOT IN, NOT EXISTS stays a hash join when the ids exceed work_mem. */
function buildMembershipSql(personIdsSql) {
  return `EXISTS (SELECT 1 FROM (${personIdsSql}) AS listed (id) WHERE listed.id = people.id)`;
}

// A customer is on a won opportunity, belongs to its company, or has such a contact's address.
const IS_CUSTOMER_SQL = buildMembershipSql(`
  WITH won AS (
    SELECT contact_id, lead_id, company_id, participants FROM opportunities
    WHERE workspace_id = $workspaceId AND status = 'won'
  ), customer_contacts (id) AS (
    SELECT contact_id FROM won
    UNION ALL
    SELECT (participant ->> 'contactId')::uuid FROM won, jsonb_array_elements(participants) AS participant
    UNION ALL
    SELECT id FROM contacts
    WHERE workspace_id = $workspaceId AND company_id IN (SELECT company_id FROM won)
  )
  SELECT id FROM customer_contacts
  UNION ALL
  SELECT lead_id FROM won
  UNION ALL
  SELECT id FROM leads WHERE workspace_id = $workspaceId AND company_id IN (SELECT company_id FROM won)
  UNION ALL
  ${buildPersonIdsSql(`
    SELECT lower(unnest(other_emails || email)) FROM contacts
    WHERE workspace_id = $workspaceId AND id IN (SELECT id FROM customer_contacts)`)}`);

/** The address also matches the contact that a recipient's lead has since become. */
function buildRecipientSql(recipientConditionSql) {
  return buildMembershipSql(`
    WITH recipients AS (
      SELECT lead_id, contact_id, email FROM campaign_recipients
      WHERE workspace_id = $workspaceId AND ${recipientConditionSql}
    )
    SELECT lead_id FROM recipients
    UNION ALL
    SELECT contact_id FROM recipients
    UNION ALL
    ${buildPersonIdsSql('SELECT lower(email) FROM recipients')}`);
}

// Each takes the parameter of its own name.
const PERSON_SQL_BY_FILTER = {
  tags: 'lower_tags(tags) ?| ARRAY(SELECT lower(unnest($tags::text[])))',
  ownerId: "coalesce(owner_id::text, 'none') = lower($ownerId)",
  companyId: 'company_id = $companyId',
  clickedCampaignId: buildRecipientSql(
    'campaign_id = $clickedCampaignId AND clicked_at IS NOT NULL',
  ),
  unclickedCampaignId: `
    ${buildRecipientSql("campaign_id = $unclickedCampaignId AND status = 'sent' AND bounced_at IS NULL")}
    AND NOT ${buildRecipientSql('campaign_id = $unclickedCampaignId AND clicked_at IS NOT NULL')}`,
};

const SQL_BY_FILTER_BY_ENTITY = {
  contacts: PERSON_SQL_BY_FILTER,
  leads: {
    ...PERSON_SQL_BY_FILTER,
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
      isCustomer === true && IS_CUSTOMER_SQL,
      isCustomer === false && `NOT ${IS_CUSTOMER_SQL}`,
    ];
    return `FROM ${entityName} AS people WHERE ${compact(predicates).join(' AND ')}`;
  }

  return { buildSourceSql, parameters: segment };
}
