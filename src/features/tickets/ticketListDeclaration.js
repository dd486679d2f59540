import { t } from 'i18next';
import Flag from 'lucide-react-native/icons/flag';
import {
  buildAddTagsAction,
  buildAssignAction,
  buildDeleteAction,
  buildRemoveTagAction,
} from '../../core/lists/selection/bulkActions';
import { listPriorityOptions } from './ticketPresentation';
import { predictTimeChanges } from './ticketRules';

async function choosePriorityChange({ dialogs, subject, noun }) {
  const priority = await dialogs.chooseOption({
    title: t('tickets:fields.priority'),
    subtitle: subject,
    options: listPriorityOptions(),
  });
  if (!priority) {
    return undefined;
  }

  const values = { priority: priority.value };
  return {
    action: { type: 'update', values },
    queueEdit: (edits, entity, ticket) =>
      edits.updateRecord(entity, ticket, values, {
        localValues: predictTimeChanges(ticket, values),
      }),
    name: t('tickets:bulkPriority.name', { subject, priority: priority.label }),
    successMessage: t('tickets:bulkPriority.done', { noun, priority: priority.label }),
  };
}

/** @type {import('../../core/lists/filters/listFilters').ListDeclaration} */
export const TICKET_LIST_DECLARATION = {
  entity: 'tickets',
  bulkActions: [
    buildAssignAction('tickets.edit', 'assigneeId'),
    {
      labelKey: 'tickets:fields.priority',
      icon: Flag,
      permission: 'tickets.edit',
      chooseChange: choosePriorityChange,
    },
    buildAddTagsAction('tickets.edit'),
    buildRemoveTagAction('tickets.edit'),
    buildDeleteAction('tickets.edit', 'lists:delete.messages.tickets'),
  ],
};
