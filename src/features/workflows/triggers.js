import { getContractSchema } from '../../api/validation';

export const PARENT_TYPE_BY_TRIGGER = {
  lead_created: 'lead',
  lead_status_changed: 'lead',
  form_submitted: 'lead',
  stage_changed: 'opportunity',
  deal_won: 'opportunity',
  deal_lost: 'opportunity',
  ticket_created: 'ticket',
  ticket_resolved: 'ticket',
  survey_answered: 'ticket',
};

/** All triggers of a record type have the same actions. */
export function getFirstTrigger(parentType) {
  return Object.keys(PARENT_TYPE_BY_TRIGGER).find(
    (trigger) => PARENT_TYPE_BY_TRIGGER[trigger] === parentType,
  );
}

/** "deal_won" has the schema "DealWonTrigger". */
function getTriggerSchemaName(trigger) {
  const words = trigger.split('_').map((word) => word[0].toUpperCase() + word.slice(1));
  return `${words.join('')}Trigger`;
}

/** Lists the condition fields that `trigger` adds or limits. */
export function listTriggerFields(trigger) {
  return Object.keys(getContractSchema(getTriggerSchemaName(trigger)).properties);
}

export function findTriggerFieldSchema(trigger, field) {
  return listTriggerFields(trigger).includes(field)
    ? getContractSchema(`${getTriggerSchemaName(trigger)}.${field}`)
    : undefined;
}
