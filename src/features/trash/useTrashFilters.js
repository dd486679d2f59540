import { subHours } from 'date-fns/subHours';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findRestorePermission } from '../../api/entityDeclarations';
import { useProfile } from '../../api/sessionHooks';
import { getEnumValues } from '../../api/validation';
import { useAllMemberOptions } from '../../core/members/hooks';
import { useDebouncedValue } from '../../utils/useDebouncedValue';

const HOUR_COUNT_BY_PERIOD = { hour: 1, day: 24, week: 7 * 24 };

/** Leaves out a filter that would offer the member no choice. */
function useFilterDefinitions() {
  const { t } = useTranslation('trash');
  const { permissions } = useProfile();
  const memberOptions = useAllMemberOptions();

  const entityOptions = getEnumValues('TrashEntity')
    .filter((entity) => permissions.includes(findRestorePermission(entity)))
    .map((entity) => ({ value: entity, label: t(`entities.${entity}`) }));
  const periodOptions = Object.keys(HOUR_COUNT_BY_PERIOD).map((period) => ({
    value: period,
    label: t(`periods.${period}`),
  }));

  return [
    { name: 'entity', anyLabel: t('filters.anyEntity'), options: entityOptions },
    {
      name: 'memberId',
      anyLabel: t('filters.anyMember'),
      options: permissions.includes('trash.readSales') ? memberOptions : [],
    },
    { name: 'period', anyLabel: t('filters.anyPeriod'), options: periodOptions },
  ].filter(({ options }) => options.length > 1);
}

/** Returns the search text, the props of each FilterChip, and the `query` that they select. */
export function useTrashFilters() {
  const { t } = useTranslation('trash');
  const [searchText, setSearchText] = useState('');
  const [values, setValues] = useState({});
  const debouncedText = useDebouncedValue(searchText.trim());
  const { entity, memberId, period } = values;
  const deletedFrom = useMemo(
    () => period && subHours(new Date(), HOUR_COUNT_BY_PERIOD[period]).toISOString(),
    [period],
  );

  const chips = useFilterDefinitions().map(({ name, ...chipProps }) => ({
    ...chipProps,
    label: t(`filters.${name}`),
    value: values[name],
    onChange: (value) => setValues({ ...values, [name]: value }),
  }));
  const chipLabels = chips.map(
    ({ options, value }) => options.find((option) => option.value === value)?.label,
  );

  return {
    searchText,
    setSearchText,
    chips,
    query: { entity, memberId, deletedFrom, q: debouncedText || undefined },
    filterLabels: [debouncedText, ...chipLabels].filter(Boolean),
    clearFilters() {
      setSearchText('');
      setValues({});
    },
  };
}
