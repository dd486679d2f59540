import { useTranslation } from 'react-i18next';
import { usePermission, useProfile } from '../../api/sessionHooks';
import { useCommonFields, useMemberField } from '../../core/lists/filters/fieldHooks';
import {
  buildChoiceField,
  buildLinkField,
  buildMultipleChoiceField,
  toLinkField,
} from '../../core/lists/filters/filterFields';
import { haveSameFilters } from '../../core/lists/filters/listFilters';
import { useCachedRecord } from '../../sync/useRecord';
import { formatDate, getCalendarDateInTimeZone } from '../../utils/dates';
import { OPEN_LEAD_FILTERS } from './leadFilters';
import { listLeadSourceOptions, listLeadStatusOptions } from './leadPresentation';

const MIN_SCORE_CHOICES = [90, 80, 70, 60, 50, 40, 30, 20, 10];

export function useLeadFilterFields(filterState) {
  const { t } = useTranslation('leads');
  const { timeZone } = useProfile().workspace;
  const canReadAll = usePermission('leads.readAll');
  const ownerField = useMemberField(filterState);
  const captureSource = useCachedRecord('capture-sources', filterState.filters.sourceRef);
  const landingPage = useCachedRecord('landing-pages', filterState.filters.sourceRef);

  const buildDayField = (name) =>
    buildLinkField({
      name,
      label: t(`filters.${name}`),
      formatValue: (instant) => formatDate(getCalendarDateInTimeZone(instant, timeZone)),
      getChipLabel: (day) => `${t(`filters.${name}`)} ${day}`,
    });

  return [
    buildMultipleChoiceField({
      name: 'status',
      label: t('fields.status'),
      listOptions: listLeadStatusOptions,
      formatValue: (status) =>
        haveSameFilters('leads', { status }, OPEN_LEAD_FILTERS)
          ? t('filters.openStatuses')
          : status.map((value) => t(`statuses.${value}`)).join(', '),
    }),
    buildMultipleChoiceField({
      name: 'source',
      label: t('fields.source'),
      listOptions: listLeadSourceOptions,
    }),
    canReadAll ? ownerField : toLinkField(ownerField),
    buildChoiceField({
      name: 'minScore',
      label: t('filters.minScore'),
      listOptions: () =>
        MIN_SCORE_CHOICES.map((score) => ({
          value: score,
          label: t('filters.minScoreOption', { score }),
        })),
      formatValue: String,
      getChipLabel: (score) => t('filters.minScoreValue', { score }),
    }),
    ...useCommonFields(),
    buildLinkField({
      name: 'sourceRef',
      label: t('filters.sourceRef'),
      formatValue: () => captureSource?.name ?? landingPage?.title ?? t('filters.unnamedSource'),
    }),
    ...['createdFrom', 'createdBefore'].map(buildDayField),
  ];
}
