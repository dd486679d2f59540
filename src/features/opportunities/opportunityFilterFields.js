import { t } from 'i18next';
import { usePermission, useProfile } from '../../api/sessionHooks';
import { getEnumValues } from '../../api/validation';
import {
  useCommonFields,
  useContactField,
  useMemberField,
} from '../../core/lists/filters/fieldHooks';
import {
  buildChoiceField,
  buildLinkField,
  buildMultipleChoiceField,
  toLinkField,
} from '../../core/lists/filters/filterFields';
import { formatDate, getTodayInTimeZone } from '../../utils/dates';
import { usePipelines, useStages } from '../stages/hooks';
import { listPipelineOptions, listStageOptions } from '../stages/stagePresentation';
import { getPeriodRange } from './closePeriods';

const PERIOD_NAMES = [
  'thisMonth',
  'nextMonth',
  'thisQuarter',
  'nextQuarter',
  'thisYear',
  'lastMonth',
];

function formatCloseRange({ closeFrom, closeTo }) {
  if (closeFrom && closeTo) {
    return `${formatDate(closeFrom)} – ${formatDate(closeTo)}`;
  }
  const date = closeFrom ?? closeTo;
  return (
    date && t(`opportunities:filters.${closeFrom ? 'from' : 'until'}`, { date: formatDate(date) })
  );
}

function buildPeriodField(today) {
  const label = t('opportunities:fields.closeDate');
  const options = PERIOD_NAMES.map((value) => ({
    value,
    label: t(`opportunities:periods.${value}`),
    range: getPeriodRange(value, today),
  }));
  const findOption = ({ closeFrom, closeTo }) =>
    options.find(({ range }) => range.closeFrom === closeFrom && range.closeTo === closeTo);

  return {
    key: 'closeDate',
    label,
    shortcuts: [{ label }],
    getValueLabel: (filters) => findOption(filters)?.label ?? formatCloseRange(filters),
    getClearingChanges: () => ({ closeFrom: undefined, closeTo: undefined }),
    async chooseChanges({ chooseOption }, filters) {
      const selectedValue = findOption(filters)?.value;
      return (await chooseOption({ title: label, options, selectedValue }))?.range;
    },
  };
}

function listStatusOptions() {
  return getEnumValues('OpportunityStatus').map((value) => ({
    value,
    label: t(`opportunities:statuses.${value}`),
  }));
}

export function usePipelineFilterFields(filterState) {
  const { timeZone } = useProfile().workspace;
  const canReadAll = usePermission('opportunities.readAll');
  const ownerField = useMemberField(filterState);

  return [
    buildPeriodField(getTodayInTimeZone(timeZone)),
    canReadAll ? ownerField : toLinkField(ownerField),
  ];
}

export function useOpportunityFilterFields(filterState) {
  const stages = useStages();
  const pipelines = usePipelines();
  const pipelineField = buildChoiceField({
    name: 'pipelineId',
    label: t('opportunities:fields.pipelineId'),
    listOptions: () => listPipelineOptions(pipelines),
  });

  return [
    ...usePipelineFilterFields(filterState),
    buildMultipleChoiceField({
      name: 'status',
      label: t('opportunities:fields.status'),
      listOptions: listStatusOptions,
    }),
    buildChoiceField({
      name: 'stageId',
      label: t('opportunities:fields.stageId'),
      listOptions: () => listStageOptions(stages),
    }),
    pipelines.length > 1 ? pipelineField : toLinkField(pipelineField),
    ...useCommonFields(),
    useContactField(filterState),
    useContactField(filterState, 'involvedContactId'),
    buildLinkField({
      name: 'lostReason',
      label: t('opportunities:fields.lostReason'),
      formatValue: String,
    }),
  ];
}
