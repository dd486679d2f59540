import { yupResolver } from '@hookform/resolvers/yup';
import { t } from 'i18next';
import { array, object } from 'yup';
import { buildRequiredTextRule } from '../../api/validation';
import { buildCatalog } from './catalog';
import { filterValidEntries } from './definitionErrors';

/** @param {object} [source] A workflow or a preset. */
export function getWorkflowFormValues(source = {}) {
  const { name = '', trigger = 'lead_created', conditions = [], actions = [] } = source;
  return { name, trigger, conditions, actions, enabled: source.enabled ?? true };
}

function serializeDefinition({ trigger, conditions, actions }) {
  return JSON.stringify([trigger, conditions, actions]);
}

/** As on the server, a workflow that names a deleted record can still be turned off and renamed. */
function requiresValidEntries(values, workflow) {
  return (
    !workflow || values.enabled || serializeDefinition(values) !== serializeDefinition(workflow)
  );
}

function buildEntriesRule(listName) {
  return array().test(
    'validEntries',
    () => t(`workflows:validation.${listName}`),
    (entries, { parent: values, options: { context } }) => {
      const catalog = buildCatalog(values.trigger, context.references);
      return (
        !requiresValidEntries(values, context.workflow) ||
        filterValidEntries(values, catalog)[listName].length === entries.length
      );
    },
  );
}

/** Needs the form context `{ references, workflow }`, where `workflow` is the one being edited. */
export const workflowResolver = yupResolver(
  object({
    name: buildRequiredTextRule('WorkflowFields.name').trim(),
    conditions: buildEntriesRule('conditions'),
    actions: buildEntriesRule('actions').min(1, () => t('workflows:validation.noActions')),
  }),
);
