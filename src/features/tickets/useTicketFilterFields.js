import { useTranslation } from 'react-i18next';
import { usePermission, useProfile } from '../../api/sessionHooks';
import {
  useCommonFields,
  useContactField,
  useMemberField,
} from '../../core/lists/filters/fieldHooks';
import {
  buildChoiceField,
  buildLinkField,
  buildToggleField,
  toLinkField,
} from '../../core/lists/filters/filterFields';
import { NO_MEMBER } from '../../lists/filters';
import { formatDate } from '../../utils/dates';
import { listPriorityOptions, listTypeOptions } from './ticketPresentation';

const DATE_FILTER_NAMES = ['createdFrom', 'createdTo', 'resolvedFrom', 'resolvedTo'];

export function useTicketFilterFields(filterState) {
  const { t } = useTranslation('tickets');
  const { member } = useProfile();
  const assigneeShortcuts = [
    usePermission('tickets.edit') && {
      label: t('filters.mine'),
      changes: { assigneeId: member.id },
    },
    { label: t('unassigned'), changes: { assigneeId: NO_MEMBER } },
  ];

  const buildDayField = (name) =>
    buildLinkField({
      name,
      label: t(`filters.${name}`),
      formatValue: formatDate,
      getChipLabel: (day) => `${t(`filters.${name}`)} ${day}`,
    });

  return [
    useMemberField(filterState, {
      name: 'assigneeId',
      label: t('fields.assigneeId'),
      shortcuts: assigneeShortcuts.filter(Boolean),
    }),
    buildToggleField({ name: 'overdue', label: t('filters.overdue') }),
    buildChoiceField({
      name: 'priority',
      label: t('fields.priority'),
      listOptions: () => listPriorityOptions(),
    }),
    buildChoiceField({ name: 'type', label: t('fields.type'), listOptions: listTypeOptions }),
    ...useCommonFields(),
    useContactField(filterState),
    toLinkField(buildToggleField({ name: 'unresolved', label: t('filters.unresolved') })),
    ...DATE_FILTER_NAMES.map(buildDayField),
  ];
}
