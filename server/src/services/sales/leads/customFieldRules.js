import { RoutingRule } from '../../../models/RoutingRule.js';
import { ScoringRule } from '../../../models/ScoringRule.js';
import { getCustomFieldPath } from '../../core/records/customFieldValues.js';
import { findRecords } from '../../core/records/recordStore.js';
import { deleteRoutingRule } from './routingRules.js';
import { deleteScoringRule } from './scoringRules.js';

export async function deleteRulesOfCustomField(context, customField) {
  const fieldPath = getCustomFieldPath(customField);

  for (const rule of await findRecords(context, ScoringRule, { field: fieldPath })) {
    await deleteScoringRule(context, rule);
  }
  for (const rule of await findRecords(context, RoutingRule, { conditionField: fieldPath })) {
    await deleteRoutingRule(context, rule);
  }
}
