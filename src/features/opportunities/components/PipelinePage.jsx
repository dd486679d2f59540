import { useTranslation } from 'react-i18next';
import { useMoneyFormat } from '../../../core/money/MoneyFormat';
import { Notice, OutdatedDataNotice } from '../../../design-system';
import { useCachedRecords, useRecordList } from '../../../sync/useRecordList';
import { StageMoveNotice } from '../../stages/components/StageMoveNotice';
import { formatProbability } from '../../stages/stagePresentation';
import { OpportunityList } from './OpportunityList';
import { TotalsLine } from './TotalsLine';
import { UnsentChangesNotice } from './UnsentChangesNotice';

function ServerTotalsNotices({ query }) {
  const { t } = useTranslation('opportunities');

  if (!query.data) {
    const action = { label: t('actions.tryAgain'), onPress: query.refresh };
    return (
      query.error && <Notice tone="neutral" message={t('totals.unavailable')} action={action} />
    );
  }
  return (
    <>
      <OutdatedDataNotice query={query} />
      <UnsentChangesNotice />
    </>
  );
}

function TabTotals({ tab: { total, stage, filters } }) {
  const { t } = useTranslation('opportunities');
  const formatAmount = useMoneyFormat([total.amount, total.weightedAmount]);
  const weight =
    stage &&
    t('totals.weighted', {
      amount: formatAmount(total.weightedAmount),
      probability: formatProbability(stage.probability),
    });

  return (
    <TotalsLine
      amount={formatAmount(total.amount)}
      label={t(`totals.${filters.status}`)}
      detail={weight}
    />
  );
}

/** One tab of listPipelineTabs. `serverQuery` is present when its totals come from the server. */
export function PipelinePage({ tab, controls, serverQuery }) {
  const { filters } = controls;
  const list = useRecordList('opportunities', { ...filters, ...tab.filters });
  const isPipelineEmpty = useCachedRecords('opportunities').length === 0;

  return (
    <OpportunityList
      list={list}
      header={
        <>
          {tab.stage?.replacementStageId && <StageMoveNotice stage={tab.stage} />}
          {serverQuery && <ServerTotalsNotices query={serverQuery} />}
          {tab.total && <TabTotals tab={tab} />}
        </>
      }
      emptyVariant={isPipelineEmpty ? 'list' : tab.filters.status}
      stageId={tab.stage?.id}
      scrollResetKey={filters}
      controls={controls}
    />
  );
}
