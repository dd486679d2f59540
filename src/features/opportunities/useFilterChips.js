import { t } from 'i18next';
import { usePermission, useProfile } from '../../api/sessionHooks';
import { getEnumValues } from '../../api/validation';
import { useOwnerFilterOptions } from '../../core/members/hooks';
import { useCachedRecord } from '../../sync/useRecord';
import { formatDate, getTodayInTimeZone } from '../../utils/dates';
import { useStages } from '../stages/hooks';
import { listStageOptions } from '../stages/stagePresentation';
import { getPeriodRange } from './closePeriods';

const PERIOD_NAMES = [
  'thisMonth',
  'nextMonth',
  'thisQuarter',
  'nextQuarter',
  'thisYear',
  'lastMonth',
];

/** The value of a range that a link set and that is none of the named periods. */
const CUSTOM_PERIOD = 'custom';

function formatCloseRange({ closeFrom, closeTo }) {
  if (closeFrom && closeTo) {
    return `${formatDate(closeFrom)} – ${formatDate(closeTo)}`;
  }
  return t(`opportunities:filters.${closeFrom ? 'from' : 'until'}`, {
    date: formatDate(closeFrom ?? closeTo),
  });
}

function buildPeriodChip({ closeFrom, closeTo }, updateFilters, today) {
  const options = PERIOD_NAMES.map((value) => ({
    value,
    label: t(`opportunities:periods.${value}`),
    range: getPeriodRange(value, today),
  }));
  const isSelected = ({ range }) => range.closeFrom === closeFrom && range.closeTo === closeTo;
  if ((closeFrom || closeTo) && !options.some(isSelected)) {
    const range = { closeFrom, closeTo };
    options.unshift({ value: CUSTOM_PERIOD, label: formatCloseRange(range), range });
  }

  return {
    label: t('opportunities:fields.closeDate'),
    anyLabel: t('opportunities:filters.anyPeriod'),
    options,
    value: options.find(isSelected)?.value,
    onChange(value) {
      const range = options.find((option) => option.value === value)?.range;
      updateFilters({ closeFrom: range?.closeFrom, closeTo: range?.closeTo });
    },
  };
}

/** Includes a combination that a link set, such as "open,won". */
function listStatusOptions(currentStatus) {
  const values = new Set([...getEnumValues('OpportunityStatus'), currentStatus].filter(Boolean));
  const formatStatus = (status) => t(`opportunities:statuses.${status}`);
  return [...values].map((value) => ({
    value,
    label: value.split(',').map(formatStatus).join(' + '),
  }));
}

/** Returns FilterChip props by filter. A chip that does not apply is falsy. */
export function useFilterChips(filters, setFilters) {
  const { workspace } = useProfile();
  const canFilterByOwner = usePermission('opportunities.readAll');
  const ownerOptions = useOwnerFilterOptions('opportunities', filters.ownerId);
  const contact = useCachedRecord('contacts', filters.contactId);
  const stages = useStages();
  const { status, lostReason } = filters;
  const updateFilters = (changes) => setFilters({ ...filters, ...changes });

  const buildFieldChip = (field, anyLabelName, options) => ({
    label: t(`opportunities:fields.${field}`),
    anyLabel: t(`opportunities:filters.${anyLabelName}`),
    options,
    value: filters[field],
    onChange: (value) => updateFilters({ [field]: value }),
  });

  return {
    contact:
      contact &&
      buildFieldChip('contactId', 'anyContact', [{ value: contact.id, label: contact.name }]),
    lostReason:
      lostReason &&
      buildFieldChip('lostReason', 'anyLostReason', [{ value: lostReason, label: lostReason }]),
    period: buildPeriodChip(filters, updateFilters, getTodayInTimeZone(workspace.timeZone)),
    owner: canFilterByOwner && buildFieldChip('ownerId', 'anyOwner', ownerOptions),
    status: buildFieldChip('status', 'anyStatus', listStatusOptions(status)),
    stage: buildFieldChip('stageId', 'anyStage', listStageOptions(stages)),
  };
}

export function listActiveFilterLabels(chips) {
  return chips.flatMap(
    ({ options, value }) => options.find((option) => option.value === value)?.label ?? [],
  );
}
