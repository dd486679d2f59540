import { t } from 'i18next';
import { useProfile } from '../../api/sessionHooks';
import { useMember } from '../../core/members/hooks';
import { formatDate } from '../../utils/dates';
import { useContactName } from './hooks';
import { listPriorityOptions, listTypeOptions } from './ticketPresentation';

const DATE_FILTER_NAMES = ['createdFrom', 'createdTo', 'resolvedFrom', 'resolvedTo'];

/** Returns the labels, by filter name, of the active filters that only a link can set. */
function useLinkFilterLabels(filters) {
  const { member } = useProfile();
  const assignee = useMember(filters.assigneeId);
  const contactName = useContactName(filters);
  const dateLabels = DATE_FILTER_NAMES.filter((name) => filters[name]).map((name) => [
    name,
    t(`tickets:filters.${name}`, { date: formatDate(filters[name]) }),
  ]);

  return [
    ['unresolved', t('tickets:filters.unresolved')],
    ['contactId', contactName],
    ['assigneeId', assignee?.id !== member.id && assignee?.displayName],
    ['tag', filters.tag],
    ...dateLabels,
  ].filter(([name, label]) => filters[name] && label);
}

/** Returns Chip props as `toggles`, FilterChip props as `choices`, and the `activeLabels`. */
export function useTicketFilterChips(filters, setFilters) {
  const { member } = useProfile();
  const linkFilterLabels = useLinkFilterLabels(filters);

  function buildToggle(name, value, label) {
    const isSelected = filters[name] === value;
    const onPress = () => setFilters({ ...filters, [name]: isSelected ? undefined : value });
    return { label, isSelected, onPress };
  }

  function buildChoice(name, anyLabel, options) {
    const onChange = (value) => setFilters({ ...filters, [name]: value });
    return {
      label: t(`tickets:fields.${name}`),
      anyLabel,
      options,
      value: filters[name],
      onChange,
    };
  }

  const toggles = [
    ...linkFilterLabels.map(([name, label]) => buildToggle(name, filters[name], label)),
    buildToggle('assigneeId', member.id, t('tickets:filters.mine')),
    buildToggle('assigneeId', 'none', t('unassigned')),
    buildToggle('overdue', true, t('tickets:filters.overdue')),
  ];
  const choices = [
    buildChoice('priority', t('tickets:filters.anyPriority'), listPriorityOptions()),
    buildChoice('type', t('tickets:filters.anyType'), listTypeOptions()),
  ];
  const activeLabels = [
    ...toggles.filter(({ isSelected }) => isSelected),
    ...choices.flatMap(({ options, value }) => options.filter((option) => option.value === value)),
  ].map(({ label }) => label);

  return { toggles, choices, activeLabels };
}
