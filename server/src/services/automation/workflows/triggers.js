import { pascalCase } from 'es-toolkit';
import { listCustomFields } from '../../core/customFields/customFields.js';
import { findPropertySchema, listSchemaProperties } from '../../core/records/contractSchemas.js';
import { getCustomFieldPath } from '../../core/records/customFieldValues.js';
import { findEntity } from '../../core/records/entityRegistry.js';

const ENTITY_NAME_BY_TRIGGER = {
  lead_created: 'leads',
  lead_status_changed: 'leads',
  form_submitted: 'leads',
  stage_changed: 'opportunities',
  deal_won: 'opportunities',
  deal_lost: 'opportunities',
  ticket_created: 'tickets',
  ticket_resolved: 'tickets',
  survey_answered: 'tickets',
};

export const TRIGGER_NAMES = Object.keys(ENTITY_NAME_BY_TRIGGER);

export function getTriggerEntity(trigger) {
  return findEntity(ENTITY_NAME_BY_TRIGGER[trigger]);
}

/** Returns the values that `field` can have at `trigger`, where the contract adds or limits it. */
export function findTriggerFieldSchema(trigger, field) {
  const schemaName = `${pascalCase(trigger)}Trigger`;
  return listSchemaProperties(schemaName).includes(field)
    ? findPropertySchema(schemaName, field)
    : undefined;
}

export async function findCustomFieldByPath(context, entity, fieldPath) {
  const customFields = await listCustomFields(context, entity.name);
  return customFields.find((customField) => getCustomFieldPath(customField) === fieldPath);
}
