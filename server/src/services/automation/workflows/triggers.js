import { listCustomFields } from '../../core/customFields/customFields.js';
import { getCustomFieldPath } from '../../core/records/customFieldValues.js';
import { findEntity } from '../../core/records/entityRegistry.js';

const ENTITY_NAME_BY_TRIGGER = {
  lead_created: 'leads',
  stage_changed: 'opportunities',
  ticket_created: 'tickets',
  ticket_resolved: 'tickets',
};

export const TRIGGER_NAMES = Object.keys(ENTITY_NAME_BY_TRIGGER);

export function getTriggerEntity(trigger) {
  return findEntity(ENTITY_NAME_BY_TRIGGER[trigger]);
}

export async function findCustomFieldByPath(context, entity, fieldPath) {
  const customFields = await listCustomFields(context, entity.name);
  return customFields.find((customField) => getCustomFieldPath(customField) === fieldPath);
}
