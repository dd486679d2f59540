import { t } from 'i18next';
import Ban from 'lucide-react-native/icons/ban';
import { buildRequiredTextRule } from '../../api/validation';
import {
  buildAddTagsAction,
  buildAssignAction,
  buildDeleteAction,
  buildRemoveTagAction,
} from '../../core/lists/selection/bulkActions';
import { OPEN_LEAD_FILTERS, UNASSIGNED_QUEUE_FILTERS } from './leadFilters';
import { isLeadOpen } from './leadStatus';

async function chooseDisqualification({ dialogs, count, subject, noun }) {
  const disqualifyReason = await dialogs.promptText({
    title: t('leads:disqualify.title', { count }),
    subtitle: subject,
    label: t('leads:fields.disqualifyReason'),
    suggestions: t('leads:disqualify.suggestions', { returnObjects: true }),
    rule: buildRequiredTextRule('LeadFields.disqualifyReason'),
    confirmLabel: t('leads:disqualify.confirm', { count }),
    tone: 'danger',
  });

  return (
    disqualifyReason && {
      action: { type: 'disqualify', values: { disqualifyReason } },
      queueEdit: (edits, entity, lead) =>
        edits.updateRecord(entity, lead, { status: 'disqualified', disqualifyReason }),
      isApplicable: isLeadOpen,
      name: t('leads:disqualify.name', { subject }),
      successMessage: t('leads:disqualify.done', { noun }),
      isConfirmed: true,
    }
  );
}

export const LEAD_BULK_ACTIONS = {
  assign: buildAssignAction('leads.assign'),
  addTags: buildAddTagsAction('leads.tag'),
  disqualify: {
    labelKey: 'leads:disqualify.action',
    icon: Ban,
    permission: 'leads.edit',
    chooseChange: chooseDisqualification,
  },
  removeTag: buildRemoveTagAction('leads.tag'),
  delete: buildDeleteAction('leads.delete', 'leads:recordType.list.deleteMessage'),
};

/** @type {import('../../core/lists/filters/listFilters').ListDeclaration} */
export const LEAD_LIST_DECLARATION = {
  entity: 'leads',
  sorts: [
    { value: 'score', labelKey: 'leads:sorts.score' },
    { value: 'newest', labelKey: 'lists:sorts.newest' },
  ],
  defaultFilters: OPEN_LEAD_FILTERS,
  builtInViews: [
    { labelKey: 'leads:views.open', filters: OPEN_LEAD_FILTERS },
    {
      labelKey: 'leads:views.unassignedQueue',
      filters: UNASSIGNED_QUEUE_FILTERS,
      permission: 'leads.assign',
    },
  ],
  bulkActions: Object.values(LEAD_BULK_ACTIONS),
};
