import { t } from 'i18next';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import Flag from 'lucide-react-native/icons/flag';
import {
  buildAddTagsAction,
  buildAssignAction,
  buildDeleteAction,
  buildRemoveTagAction,
} from '../../core/lists/selection/bulkActions';
import { queueSpamReport } from './ticketCommands';
import { listPriorityOptions } from './ticketPresentation';
import { queueStatusChange } from './useTicketEdits';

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
        localValues: { isDueTimeUnknown: true },
      }),
    name: t('tickets:bulkPriority.name', { subject, priority: priority.label }),
    successMessage: t('tickets:bulkPriority.done', { noun, priority: priority.label }),
  };
}

function buildResolution({ subject, noun }) {
  return {
    action: { type: 'resolve' },
    isApplicable: (ticket) => ticket.status !== 'resolved',
    queueEdit: (edits, _entity, ticket) => queueStatusChange(edits, ticket, 'resolved'),
    name: t('tickets:bulkResolve.name', { subject }),
    successMessage: t('tickets:bulkResolve.done', { noun }),
  };
}

async function confirmSpamReport({ dialogs, subject, noun }) {
  const name = t('tickets:bulkSpam.name', { subject });
  const isConfirmed = await dialogs.confirmAction({
    title: t('lists:jobs.confirmTitle', { name }),
    message: t('tickets:bulkSpam.message'),
    confirmLabel: t('tickets:spam.action'),
  });

  return (
    isConfirmed && {
      action: { type: 'mark_spam' },
      queueEdit: (edits, _entity, ticket) => queueSpamReport(edits, ticket),
      name,
      successMessage: t('tickets:bulkSpam.done', { noun }),
      isConfirmed,
    }
  );
}

/** @type {import('../../core/lists/filters/listFilters').ListDeclaration} */
export const TICKET_LIST_DECLARATION = {
  entity: 'tickets',
  bulkActions: [
    buildAssignAction('tickets.assign', 'assigneeId'),
    {
      labelKey: 'tickets:commands.resolve',
      icon: CircleCheckBig,
      permission: 'tickets.edit',
      chooseChange: buildResolution,
    },
    {
      labelKey: 'tickets:fields.priority',
      icon: Flag,
      permission: 'tickets.edit',
      chooseChange: choosePriorityChange,
    },
    buildAddTagsAction('tickets.edit'),
    buildRemoveTagAction('tickets.edit'),
    {
      labelKey: 'tickets:spam.action',
      icon: Ban,
      tone: 'danger',
      permission: 'tickets.edit',
      chooseChange: confirmSpamReport,
    },
    buildDeleteAction('tickets.edit', 'tickets:recordType.list.deleteMessage'),
  ],
};
